import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useSelector } from 'react-redux';
import { OverlayHost } from '@/common';
import {
  selectAccessKey,
  selectIsSessionRestored,
} from '@/store/session/sessionSlice';
import { colors } from '@/theme';
import SignedOutNavigator from './SignedOutNavigator';
import TabNavigator from './TabNavigator';

const navigationTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.canvas,
    primary: colors.primary,
  },
};
const documentTitle = { enabled: false };

export default function RootNavigator() {
  const isSessionRestored = useSelector(selectIsSessionRestored);
  const accessKey = useSelector(selectAccessKey);

  if (!isSessionRestored) {
    return null;
  }
  return (
    // A change of access restarts navigation, so no screen outlives its permission.
    <NavigationContainer
      key={accessKey}
      theme={navigationTheme}
      documentTitle={documentTitle}
    >
      <StatusBar barStyle="dark-content" />
      <OverlayHost>
        {accessKey ? <TabNavigator /> : <SignedOutNavigator />}
      </OverlayHost>
    </NavigationContainer>
  );
}
