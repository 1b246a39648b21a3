import { useNavigation, useRoute } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Column, FilterChip, Page, Row, Toolbar } from '@/common';
import { ROUTES } from '@/navigation/routes';

/** Leaves part of the previous chip in view when the selected one is scrolled to. */
const SCROLL_MARGIN = 64;

const SECTIONS = [
  { route: ROUTES.import, labelKey: 'manage.import', icon: 'tray-arrow-up' },
  {
    route: ROUTES.members,
    labelKey: 'manage.members',
    icon: 'account-multiple-outline',
  },
  {
    route: ROUTES.storeGroups,
    labelKey: 'manage.storeGroups',
    icon: 'layers-outline',
  },
  { route: ROUTES.rules, labelKey: 'manage.rules', icon: 'format-list-checks' },
  { route: ROUTES.apiKeys, labelKey: 'manage.apiKeys', icon: 'key-outline' },
  { route: ROUTES.dataHealth, labelKey: 'manage.dataHealth', icon: 'pulse' },
];

/** The `Page` of each Manage section, with the chips that switch between them and `toolbarAccessory` at their right. */
export default function ManagePage({ toolbarAccessory, ...pageProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentRoute = useRoute().name;
  const toolbarRef = useRef(null);
  // As the toolbar's key, this scrolls to the selected chip again after a rotation.
  const windowWidth = useWindowDimensions().width;

  function scrollToChip({ nativeEvent: { layout } }) {
    toolbarRef.current?.scrollTo({
      x: Math.max(0, layout.x - SCROLL_MARGIN),
      animated: false,
    });
  }

  const toolbar = (
    <Row gap="xxxl">
      <Column fill>
        <Toolbar key={windowWidth} ref={toolbarRef} role="tablist">
          {SECTIONS.map(({ route, labelKey, icon }) => (
            <FilterChip
              key={route}
              role="tab"
              icon={icon}
              label={t(labelKey)}
              isSelected={route === currentRoute}
              onLayout={route === currentRoute ? scrollToChip : undefined}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </Toolbar>
      </Column>
      {toolbarAccessory}
    </Row>
  );
  return <Page {...pageProps} title={t('tabs.manage')} toolbar={toolbar} />;
}
