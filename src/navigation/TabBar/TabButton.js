import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Avatar, Icon, Text, Touchable } from '@/common';
import { selectMember } from '@/store/session/sessionSlice';
import { ROUTES } from '../routes';
import styles from './styles';

const TABS_BY_ROUTE = {
  [ROUTES.stores]: { labelKey: 'tabs.stores', icon: 'storefront-outline' },
  [ROUTES.analytics]: { labelKey: 'tabs.analytics', icon: 'chart-line' },
  [ROUTES.events]: { labelKey: 'tabs.events', icon: 'calendar-star' },
  [ROUTES.tips]: { labelKey: 'tabs.tips', icon: 'lightbulb-on-outline' },
  [ROUTES.manage]: { labelKey: 'tabs.manage', icon: 'tune-variant' },
  [ROUTES.account]: { labelKey: 'tabs.account' },
};

export default function TabButton({ routeName, isSelected, style, onPress }) {
  const { t } = useTranslation();
  const member = useSelector(selectMember);
  const { labelKey, icon } = TABS_BY_ROUTE[routeName];
  const color = isSelected ? 'onNavy' : 'onNavyMuted';

  return (
    <Touchable
      role="tab"
      aria-label={t(labelKey)}
      aria-selected={isSelected}
      style={[styles.tab, isSelected && styles.selectedTab, style]}
      onPress={onPress}
    >
      {icon ? (
        <Icon name={icon} size={24} color={color} />
      ) : (
        <Avatar email={member.email} background="navyRaised" />
      )}
      <Text
        variant="caption"
        weight="medium"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {t(labelKey)}
      </Text>
    </Touchable>
  );
}
