import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { ROUTES } from './routes';

/** Opens a screen of the Stores or Manage tab from anywhere in the app. */
export function useAppNavigation() {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openStoreScreen: (screen, params) =>
        navigation.navigate(ROUTES.stores, { screen, params, pop: true }),
      openManageSection: (screen, params) =>
        navigation.navigate(ROUTES.manage, { screen, params }),
    }),
    [navigation],
  );
}
