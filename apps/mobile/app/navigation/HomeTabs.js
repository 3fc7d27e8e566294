import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import TabBar from '../components/layout/TabBar';
import { getText } from '../content';
import { useNotificationList } from '../hooks/notifications/useNotificationList';
import AccountScreen from '../screens/account/AccountScreen';
import ApplicationsScreen from '../screens/applications/ApplicationsScreen';
import PoliciesScreen from '../screens/policies/PoliciesScreen';
import VehiclesScreen from '../screens/vehicles/VehiclesScreen';
import { renderFocusedScene } from './FocusedScene';
import { ROUTES } from './routes';

const Tabs = createBottomTabNavigator();

const TABS = [
  {
    name: ROUTES.vehicles,
    title: getText('vehicles.title'),
    icon: 'car',
    component: VehiclesScreen,
  },
  {
    name: ROUTES.applications,
    title: getText('applications.title'),
    icon: 'application',
    component: ApplicationsScreen,
  },
  {
    name: ROUTES.policies,
    title: getText('policies.title'),
    icon: 'shield',
    component: PoliciesScreen,
  },
  { name: ROUTES.account, title: getText('account.title'), icon: 'user', component: AccountScreen },
];

const HomeTabBar = ({ state, navigation }) => {
  const { unreadCount } = useNotificationList();
  const tabs = TABS.map((tab) =>
    tab.name === ROUTES.applications ? { ...tab, unreadCount } : tab,
  );
  return <TabBar tabs={tabs} selectedIndex={state.index} onSelect={navigation.navigate} />;
};

const HomeTabs = () => (
  <Tabs.Navigator
    backBehavior="history"
    tabBar={(props) => <HomeTabBar {...props} />}
    screenLayout={renderFocusedScene}
    screenOptions={{ headerShown: false }}
  >
    {TABS.map(({ name, component }) => (
      <Tabs.Screen key={name} name={name} component={component} />
    ))}
  </Tabs.Navigator>
);

export default HomeTabs;
