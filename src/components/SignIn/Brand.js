import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Logo from '@/assets/images/logo.svg';
import ArtworkImage from '@/assets/images/sign-in-artwork.svg';
import { Column, Icon, Row, Text } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { MAX_COMPACT_FONT_SCALE } from '@/theme';
import { METRIC_ICONS } from '@/utils/metrics';
import { displayName } from '../../../app.json';
import styles from './styles';

/** Each position is the callout's point on the artwork. */
const CALLOUTS = [
  {
    metric: 'avgDwellSec',
    labelKey: 'signIn.dwell',
    position: { left: '11.5%', bottom: '55%' },
  },
  {
    metric: 'traffic',
    labelKey: 'metrics.traffic',
    position: { left: '32.4%', bottom: '80%' },
  },
  {
    metric: 'conversion',
    labelKey: 'metrics.conversion',
    position: { left: '80.4%', bottom: '56%' },
  },
];

function Wordmark({ logoSize, variant }) {
  return (
    <Row gap="md">
      <View aria-hidden>
        <Logo width={logoSize} height={logoSize} />
      </View>
      <Text variant={variant} color="onNavy" allowFontScaling={false}>
        {displayName}
      </Text>
    </Row>
  );
}

function Artwork({ callouts = [], style }) {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={[styles.artwork, style]}>
      <ArtworkImage width="100%" height="100%" />
      {callouts.map(({ metric, labelKey, position }) => (
        <View key={metric} style={[styles.callout, position]}>
          <Row style={styles.calloutLabel}>
            <Icon name={METRIC_ICONS[metric]} size={18} color="primary" />
            <Text weight="semiBold" allowFontScaling={false}>
              {t(labelKey)}
            </Text>
          </Row>
          <View style={styles.calloutStem} />
          <View style={styles.calloutDot} />
        </View>
      ))}
    </View>
  );
}

export function BrandPanel() {
  const { t } = useTranslation();
  return (
    <View style={styles.brandPanel}>
      <Wordmark logoSize={36} variant="value" />
      <Artwork callouts={CALLOUTS} style={styles.panelArtwork} />
      <Column gap="md">
        <Text variant="hero" color="onNavy" allowFontScaling={false}>
          {t('signIn.tagline')}
        </Text>
        <Text
          variant="subheading"
          weight="regular"
          color="onNavyMuted"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {t('signIn.description')}
        </Text>
      </Column>
    </View>
  );
}

export function BrandBanner() {
  const { t } = useTranslation();
  const { isPhone } = useBreakpoint();
  return (
    <View style={isPhone ? styles.phoneBanner : styles.tabletBanner}>
      <Artwork style={isPhone ? styles.phoneArtwork : styles.tabletArtwork} />
      <Wordmark
        logoSize={isPhone ? 28 : 36}
        variant={isPhone ? 'heading' : 'value'}
      />
      <Text
        variant={isPhone ? 'body' : 'title'}
        color={isPhone ? 'onNavyMuted' : 'onNavy'}
        allowFontScaling={false}
      >
        {t('signIn.tagline')}
      </Text>
    </View>
  );
}
