import AppText from '../../components/base/AppText/AppText';
import Button from '../../components/base/Button/Button';
import Row from '../../components/base/Row/Row';
import EmptyState from '../../components/feedback/EmptyState';
import ItemList from '../../components/layout/ItemList';
import Screen from '../../components/layout/Screen';
import StackHeader from '../../components/layout/StackHeader';
import NotificationRow from '../../components/notifications/NotificationRow';
import PushPermissionBanner from '../../components/notifications/PushPermissionBanner';
import { getText } from '../../content';
import { useNotificationList } from '../../hooks/notifications/useNotificationList';
import { usePushPermission } from '../../hooks/notifications/usePushPermission';
import { getRecordDestination } from '../../navigation/destinations';

const NotificationsScreen = ({ navigation }) => {
  const { list, unreadCount, markApplicationRead, markAllRead } = useNotificationList();
  const pushPermission = usePushPermission();

  const openNotification = (notification) => {
    // An application's own screen marks its notifications read; a policy's does not.
    if (notification.policyId) markApplicationRead(notification.applicationId);
    navigation.navigate(...getRecordDestination(notification));
  };

  return (
    <Screen
      header={<StackHeader title={getText('notifications.title')} onBack={navigation.goBack} />}
    >
      <ItemList
        list={list}
        header={
          <>
            <PushPermissionBanner {...pushPermission} />
            {unreadCount > 0 && (
              <Row isSpread>
                <AppText variant="caption" color="muted">
                  {getText('notifications.unreadCount', { count: unreadCount })}
                </AppText>
                <Button
                  isSmall
                  variant="text"
                  icon="checkAll"
                  label={getText('notifications.markAllRead')}
                  onPress={markAllRead}
                />
              </Row>
            )}
          </>
        }
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        emptyState={
          <EmptyState
            icon="bell"
            title={getText('notifications.emptyTitle')}
            message={getText('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default NotificationsScreen;
