import { getText } from '../../content';
import Dialog from './Dialog';

const UnsavedChangesDialog = (dialogProps) => (
  <Dialog
    icon="edit"
    title={getText('common.unsavedTitle')}
    message={getText('common.unsavedMessage')}
    confirmLabel={getText('common.unsavedConfirm')}
    cancelLabel={getText('common.unsavedCancel')}
    {...dialogProps}
  />
);

export default UnsavedChangesDialog;
