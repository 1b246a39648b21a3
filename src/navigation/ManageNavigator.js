import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ApiKeys from '@/components/ApiKeys/ApiKeys';
import DataHealth from '@/components/DataHealth/DataHealth';
import Import from '@/components/Import/Import';
import Rules from '@/components/Rules/Rules';
import Members from '@/components/Members/Members';
import StoreGroups from '@/components/StoreGroups/StoreGroups';
import { ROUTES } from './routes';

const Section = createBottomTabNavigator();
// `ManagePage` shows the sections as chips below the page's header.
const renderNoTabBar = () => null;

export default function ManageNavigator() {
  return (
    <Section.Navigator
      backBehavior="none"
      tabBar={renderNoTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Section.Screen name={ROUTES.import} component={Import} />
      <Section.Screen name={ROUTES.members} component={Members} />
      <Section.Screen name={ROUTES.storeGroups} component={StoreGroups} />
      <Section.Screen name={ROUTES.rules} component={Rules} />
      <Section.Screen name={ROUTES.apiKeys} component={ApiKeys} />
      <Section.Screen name={ROUTES.dataHealth} component={DataHealth} />
    </Section.Navigator>
  );
}
