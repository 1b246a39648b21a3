import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { ROUTES } from '@/navigation/routes';
import { selectMember } from '@/store/session/sessionSlice';
import { MAX_COMPACT_FONT_SCALE } from '@/theme';
import Avatar from '../Avatar/Avatar';
import { IconButton } from '../Button/Button';
import { Column, Row } from '../Stack/Stack';
import Text from '../Text/Text';
import Touchable from '../Touchable/Touchable';
import styles from './styles';

function AccountButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useSelector(selectMember);
  return (
    <Touchable
      aria-label={t('tabs.account')}
      style={styles.accountButton}
      onPress={() => navigation.navigate(ROUTES.account)}
    >
      <Avatar email={member.email} size={40} />
    </Touchable>
  );
}

export default function PageHeader({
  title,
  subtitle,
  badge,
  actions,
  hasAccountButton = true,
  onBack,
}) {
  const { t } = useTranslation();
  const { isPhone } = useBreakpoint();

  return (
    <Row gap={isPhone ? 'xs' : 'lg'} style={styles.header}>
      {onBack && (
        <IconButton
          variant={isPhone ? 'plain' : 'secondary'}
          icon="arrow-left"
          label={t('actions.back')}
          style={isPhone && styles.phoneBackButton}
          onPress={() => onBack()}
        />
      )}
      <Column fill>
        <Row gap={isPhone ? 'sm' : 'md'}>
          <Text
            role="heading"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            variant={isPhone ? 'value' : 'title'}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          {badge}
        </Row>
        {subtitle ? (
          <Text
            variant={isPhone ? 'caption' : 'small'}
            color="textMuted"
            numberOfLines={2}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions ? <Row gap={isPhone ? 'xs' : 'sm'}>{actions}</Row> : null}
      {isPhone && hasAccountButton && <AccountButton />}
    </Row>
  );
}
