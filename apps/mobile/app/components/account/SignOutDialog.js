import { getText } from '../../content';
import Dialog from '../feedback/Dialog';

const SignOutDialog = (dialogProps) => (
  <Dialog
    icon="signOut"
    title={getText('account.signOutTitle')}
    message={getText('account.signOutMessage')}
    confirmLabel={getText('account.signOutConfirm')}
    {...dialogProps}
  />
);

export default SignOutDialog;
