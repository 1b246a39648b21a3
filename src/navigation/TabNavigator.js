import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';
import Account from '@/components/Account/Account';
import Analytics from '@/components/Analytics/Analytics';
import Events from '@/components/Events/Events';
import Recommendations from '@/components/Recommendations/Recommendations';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useGetAccountQuery } from '@/store/session/sessionApi';
import { selectIsAdmin } from '@/store/session/sessionSlice';
import ManageNavigator from './ManageNavigator';
import { ROUTES } from './routes';
import StoresNavigator from './StoresNavigator';
import TabBar from './TabBar/TabBar';

const Tab = createBottomTabNavigator();
const renderTabBar = props => <TabBar {...props} />;

export default function TabNavigator() {
  const { isPhone } = useBreakpoint();
  const isAdmin = useSelector(selectIsAdmin);
  // This subscription keeps the member's role and stores current.
  useGetAccountQuery();
  useLiveUpdates();

  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isPhone ? 'bottom' : 'left',
      }}
    >
      <Tab.Screen name={ROUTES.stores} component={StoresNavigator} />
      <Tab.Screen name={ROUTES.analytics} component={Analytics} />
      <Tab.Screen name={ROUTES.events} component={Events} />
      <Tab.Screen name={ROUTES.tips} component={Recommendations} />
      {isAdmin && (
        <Tab.Screen name={ROUTES.manage} component={ManageNavigator} />
      )}
      <Tab.Screen name={ROUTES.account} component={Account} />
    </Tab.Navigator>
  );
}
