import { APPLICATION_STATUSES } from '@mizalla/rules/constants';
import { useState } from 'react';
import ApplicationCard from '../../components/applications/ApplicationCard';
import DraftCard from '../../components/applications/DraftCard';
import DraftReplacementDialog from '../../components/applications/DraftReplacementDialog';
import Button from '../../components/base/Button/Button';
import CountBadge from '../../components/base/CountBadge/CountBadge';
import IconButton from '../../components/base/IconButton/IconButton';
import Dialog from '../../components/feedback/Dialog';
import EmptyState from '../../components/feedback/EmptyState';
import NoResults from '../../components/feedback/NoResults';
import PillGroup from '../../components/forms/PillGroup';
import ItemList from '../../components/layout/ItemList';
import Screen from '../../components/layout/Screen';
import TabHeader from '../../components/layout/TabHeader';
import PushPermissionBanner from '../../components/notifications/PushPermissionBanner';
import { getText } from '../../content';
import { useApplicationList } from '../../hooks/applications/useApplicationList';
import { useDraftLauncher } from '../../hooks/applications/useDraftLauncher';
import { useSentDraftCleanup } from '../../hooks/applications/useSentDraftCleanup';
import { useNotificationList } from '../../hooks/notifications/useNotificationList';
import { usePushPermission } from '../../hooks/notifications/usePushPermission';
import { useCoverPhotoLookup } from '../../hooks/vehicles/useCoverPhotoLookup';
import { useDraft } from '../../hooks/wizard/useDraft';
import { ROUTES } from '../../navigation/routes';
import { appendCount, appendUnreadCount } from '../../utils/labels';

const ALL_STATUSES = 'all';

const ApplicationsScreen = ({ navigation }) => {
  const [filter, setFilter] = useState(ALL_STATUSES);
  const { list, counts } = useApplicationList({
    status: filter === ALL_STATUSES ? undefined : filter,
  });
  const { unreadCount } = useNotificationList();
  const { draft, vehicle: draftVehicle, documents: draftDocuments } = useDraft();
  const pushPermission = usePushPermission();
  const findCoverPhotoId = useCoverPhotoLookup();
  const openWizard = () => navigation.navigate(ROUTES.wizard);
  const launcher = useDraftLauncher(openWizard);

  useSentDraftCleanup(list.items);

  const hasApplications = counts?.all > 0;
  const isDraftStarted = Boolean(draftVehicle) || draftDocuments.length > 0;
  const filterOptions = [ALL_STATUSES, ...APPLICATION_STATUSES].map((value) => ({
    value,
    label: appendCount(getText(`applications.statuses.${value}`), counts?.[value]),
  }));

  return (
    <Screen
      header={
        <TabHeader title={getText('applications.title')}>
          <IconButton
            variant="paper"
            icon="bell"
            label={appendUnreadCount(getText('notifications.title'), unreadCount)}
            onPress={() => navigation.navigate(ROUTES.notifications)}
          >
            <CountBadge count={unreadCount} />
          </IconButton>
          {hasApplications && (
            <Button
              isSmall
              icon="add"
              label={getText('applications.new')}
              onPress={launcher.startApplication}
            />
          )}
        </TabHeader>
      }
    >
      <ItemList
        list={list}
        header={
          <>
            {hasApplications && <PushPermissionBanner {...pushPermission} />}
            {isDraftStarted && (
              <DraftCard
                step={draft.step}
                vehicle={draftVehicle}
                onContinue={openWizard}
                onDiscard={launcher.discardConfirmation.askConfirmation}
              />
            )}
            {hasApplications && (
              <PillGroup
                label={getText('applications.filter')}
                options={filterOptions}
                value={filter}
                onChange={setFilter}
              />
            )}
          </>
        }
        renderItem={(application) => (
          <ApplicationCard
            application={application}
            photoId={findCoverPhotoId(application.vehicleId)}
            onPress={() =>
              navigation.navigate(ROUTES.applicationDetail, { applicationId: application.id })
            }
          />
        )}
        emptyState={
          hasApplications ? (
            <NoResults message={getText('applications.noResults')} />
          ) : (
            <EmptyState
              icon="application"
              title={getText('applications.emptyTitle')}
              message={getText('applications.emptyMessage')}
              actionLabel={getText('vehicles.apply')}
              onAction={isDraftStarted ? undefined : launcher.startApplication}
            />
          )
        }
      />
      <DraftReplacementDialog {...launcher.replacementDialog} />
      <Dialog
        icon="trash"
        title={getText('draft.discardTitle')}
        message={getText('draft.discardMessage')}
        confirmLabel={getText('draft.discardConfirm')}
        {...launcher.discardConfirmation.dialog}
      />
    </Screen>
  );
};

export default ApplicationsScreen;
