import { createNativeStackNavigator } from '@react-navigation/native-stack';
import CreateOrganisation from '@/components/CreateOrganisation/CreateOrganisation';
import ForgotPassword from '@/components/ForgotPassword/ForgotPassword';
import RedeemInvitation from '@/components/RedeemInvitation/RedeemInvitation';
import SignIn from '@/components/SignIn/SignIn';
import { ROUTES } from './routes';

const Stack = createNativeStackNavigator();

export default function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={ROUTES.signIn} component={SignIn} />
      <Stack.Screen
        name={ROUTES.createOrganisation}
        component={CreateOrganisation}
      />
      <Stack.Screen
        name={ROUTES.redeemInvitation}
        component={RedeemInvitation}
      />
      <Stack.Screen name={ROUTES.forgotPassword} component={ForgotPassword} />
    </Stack.Navigator>
  );
}
