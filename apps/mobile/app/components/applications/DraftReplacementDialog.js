import { getText } from '../../content';
import Dialog from '../feedback/Dialog';

const DraftReplacementDialog = (dialogProps) => (
  <Dialog
    icon="edit"
    tone="warning"
    title={getText('draft.replaceTitle')}
    message={getText('draft.replaceMessage')}
    confirmLabel={getText('draft.replaceConfirm')}
    cancelLabel={getText('draft.replaceCancel')}
    {...dialogProps}
  />
);

export default DraftReplacementDialog;
