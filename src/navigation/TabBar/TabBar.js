import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Logo from '@/assets/images/logo.svg';
import { Spacer } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { ROUTES } from '../routes';
import styles from './styles';
import TabButton from './TabButton';

/** The navigation rail on a tablet and the bottom bar on a phone, where Account is in the header. */
export default function TabBar({ state, navigation }) {
  const { isPhone } = useBreakpoint();
  const { top, bottom, left } = useSafeAreaInsets();

  function renderTab(route) {
    const isSelected = route === state.routes[state.index];
    const selectTab = () => {
      // A nested stack returns to its first screen on this event.
      navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected) {
        navigation.navigate(route.name);
      }
    };
    return (
      <TabButton
        key={route.key}
        routeName={route.name}
        isSelected={isSelected}
        style={isPhone ? styles.barTab : styles.railTab}
        onPress={selectTab}
      />
    );
  }

  const mainTabs = state.routes
    .filter(route => route.name !== ROUTES.account)
    .map(renderTab);
  if (isPhone) {
    return (
      <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
        {mainTabs}
      </View>
    );
  }
  return (
    <View
      role="tablist"
      style={[
        styles.rail,
        { paddingTop: top, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.railContent}
      >
        <View aria-hidden style={styles.logo}>
          <Logo width={40} height={40} />
        </View>
        {mainTabs}
        <Spacer />
        <View style={styles.railDivider} />
        {renderTab(state.routes.find(route => route.name === ROUTES.account))}
      </ScrollView>
    </View>
  );
}
