import PendingScreen from '../../components/layout/PendingScreen';
import { getText } from '../../content';
import { usePolicy } from '../../hooks/policies/usePolicies';

/** Turns a component that takes `policy` into the screen of the route's `policyId`. */
export function withPolicy(Component) {
  return function PolicyScreen({ navigation, route }) {
    const { policy, ...loadState } = usePolicy(route.params.policyId);
    if (!policy)
      return (
        <PendingScreen
          title={getText('policies.detailTitle')}
          onBack={navigation.goBack}
          {...loadState}
        />
      );
    return <Component policy={policy} navigation={navigation} />;
  };
}
