import { getErrorText, getText } from '../../content';
import Dialog from '../feedback/Dialog';

const VehicleDeletionDialog = ({ deletion: { dialog, blocker }, onOpenBlocker }) => {
  if (!blocker) {
    return (
      <Dialog
        {...dialog}
        icon="trash"
        title={getText('vehicles.deleteTitle')}
        message={getText('vehicles.deleteMessage')}
        confirmLabel={getText('vehicles.deleteConfirm')}
      />
    );
  }

  const openBlocker = () => {
    dialog.onClose();
    onOpenBlocker(blocker);
  };
  return (
    <Dialog
      isVisible={dialog.isVisible}
      icon="lock"
      tone="warning"
      title={getText('vehicles.deleteBlockedTitle')}
      message={getErrorText(blocker)}
      confirmLabel={getText(blocker.policyId ? 'applications.openPolicy' : 'applications.open')}
      cancelLabel={getText('common.close')}
      onConfirm={openBlocker}
      onClose={dialog.onClose}
    />
  );
};

export default VehicleDeletionDialog;
