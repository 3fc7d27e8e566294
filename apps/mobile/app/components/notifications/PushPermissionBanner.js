import { getText } from '../../content';
import Banner from '../feedback/Banner';

const PushPermissionBanner = ({ permission, onRequest, onOpenSettings }) => {
  if (permission === 'granted') return null;
  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="bellOff"
        text={getText('notifications.denied')}
        actionLabel={getText('common.openSettings')}
        onPress={onOpenSettings}
      />
    );
  }
  return (
    <Banner
      icon="bell"
      text={getText('notifications.invitation')}
      actionLabel={getText('notifications.enable')}
      onPress={onRequest}
    />
  );
};

export default PushPermissionBanner;
