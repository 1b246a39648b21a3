import { createNativeStackNavigator } from '@react-navigation/native-stack';
import AreaEditor from '@/components/AreaEditor/AreaEditor';
import HeatMap from '@/components/HeatMap/HeatMap';
import StoreDashboard from '@/components/StoreDashboard/StoreDashboard';
import StoreList from '@/components/StoreList/StoreList';
import StoreSetup from '@/components/StoreSetup/StoreSetup';
import Transactions from '@/components/Transactions/Transactions';
import Video from '@/components/Video/Video';
import { ROUTES } from './routes';

const Stack = createNativeStackNavigator();

export default function StoresNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={ROUTES.storeList} component={StoreList} />
      <Stack.Screen name={ROUTES.storeSetup} component={StoreSetup} />
      <Stack.Screen name={ROUTES.storeDashboard} component={StoreDashboard} />
      <Stack.Screen name={ROUTES.heatMap} component={HeatMap} />
      <Stack.Screen
        name={ROUTES.areaEditor}
        component={AreaEditor}
        // The back swipe of iOS would compete with a drag to the right.
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name={ROUTES.transactions} component={Transactions} />
      <Stack.Screen name={ROUTES.video} component={Video} />
    </Stack.Navigator>
  );
}
