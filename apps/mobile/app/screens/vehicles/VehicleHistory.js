import { isolateLeftToRight } from '@mizalla/rules/formatting';
import Button from '../../components/base/Button/Button';
import ListCard from '../../components/cards/ListCard';
import MenuRow from '../../components/cards/MenuRow';
import Section from '../../components/layout/Section';
import InsurerLogo from '../../components/policies/InsurerLogo';
import { describeTerm } from '../../components/policies/termPresentation';
import { getText } from '../../content';
import { useApplicationList } from '../../hooks/applications/useApplicationList';
import { usePolicyList } from '../../hooks/policies/usePolicies';
import { useToday } from '../../hooks/useStoreValues';
import { formatDay } from '../../utils/timestamps';

const VehicleHistory = ({ vehicleId, onOpenRecord }) => {
  const today = useToday();
  const { list } = useApplicationList({ vehicleId });
  const applications = list.items ?? [];
  const policies = usePolicyList().items?.filter((policy) => policy.vehicleId === vehicleId) ?? [];
  return (
    <>
      {policies.length > 0 && (
        <Section title={getText('vehicles.policies')}>
          <ListCard>
            {policies.map((policy) => (
              <MenuRow
                key={policy.id}
                picture={<InsurerLogo insurer={policy.insurer} />}
                title={policy.insurer.name}
                caption={`${getText(`insuranceTypes.${policy.type}`)}، ${describeTerm(policy, today).dateText}`}
                onPress={() => onOpenRecord({ policyId: policy.id })}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {applications.length > 0 && (
        <Section title={getText('vehicles.applications')}>
          <ListCard>
            {applications.map(({ id, type, status, reference, submittedAt }) => (
              <MenuRow
                key={id}
                icon="application"
                title={`${getText(`insuranceTypes.${type}`)}، ${getText(`applications.statuses.${status}`)}`}
                caption={`${formatDay(submittedAt)}، ${isolateLeftToRight(reference)}`}
                onPress={() => onOpenRecord({ applicationId: id })}
              />
            ))}
          </ListCard>
          {list.hasMoreItems && (
            <Button
              isSmall
              variant="text"
              label={getText('common.showMore')}
              isBusy={list.isLoadingMore}
              onPress={list.loadMoreItems}
            />
          )}
        </Section>
      )}
    </>
  );
};

export default VehicleHistory;
