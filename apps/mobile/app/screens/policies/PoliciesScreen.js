import { getPolicyState } from '@mizalla/rules/policy-dates';
import DraftReplacementDialog from '../../components/applications/DraftReplacementDialog';
import AppText from '../../components/base/AppText/AppText';
import Column from '../../components/base/Column/Column';
import EmptyState from '../../components/feedback/EmptyState';
import ItemList from '../../components/layout/ItemList';
import Screen from '../../components/layout/Screen';
import TabHeader from '../../components/layout/TabHeader';
import PolicyCard from '../../components/policies/PolicyCard';
import { getText } from '../../content';
import { useDraftLauncher } from '../../hooks/applications/useDraftLauncher';
import { usePolicyList } from '../../hooks/policies/usePolicies';
import { useToday } from '../../hooks/useStoreValues';
import { useCoverPhotoLookup } from '../../hooks/vehicles/useCoverPhotoLookup';
import { ROUTES } from '../../navigation/routes';
import { appendCount } from '../../utils/labels';

const PoliciesScreen = ({ navigation }) => {
  const list = usePolicyList();
  const today = useToday();
  const findCoverPhotoId = useCoverPhotoLookup();
  const launcher = useDraftLauncher(() => navigation.navigate(ROUTES.wizard));
  const states = list.items?.map((policy) => getPolicyState(policy, today));

  const renderPolicy = (policy, index) => (
    <Column gap="xs">
      {states[index] !== states[index - 1] && (
        <AppText role="heading" aria-level={2} variant="label" color="muted">
          {appendCount(
            getText(`policies.groups.${states[index]}`),
            states.filter((state) => state === states[index]).length,
          )}
        </AppText>
      )}
      <PolicyCard
        policy={policy}
        photoId={findCoverPhotoId(policy.vehicleId)}
        today={today}
        onPress={() => navigation.navigate(ROUTES.policyDetail, { policyId: policy.id })}
      />
    </Column>
  );

  return (
    <Screen header={<TabHeader title={getText('policies.title')} />}>
      <ItemList
        list={list}
        renderItem={renderPolicy}
        emptyState={
          <EmptyState
            icon="shield"
            title={getText('policies.emptyTitle')}
            message={getText('policies.emptyMessage')}
            actionLabel={getText('vehicles.apply')}
            onAction={launcher.startApplication}
          />
        }
      />
      <DraftReplacementDialog {...launcher.replacementDialog} />
    </Screen>
  );
};

export default PoliciesScreen;
