import { View } from 'react-native';
import EmptyPeriodImage from '@/assets/images/empty-period.svg';
import EmptyStoresImage from '@/assets/images/empty-stores.svg';
import Card from '../Card/Card';
import IconTile from '../IconTile/IconTile';
import { Column, Row } from '../Stack/Stack';
import Text from '../Text/Text';
import styles from './styles';

const ILLUSTRATIONS = { period: EmptyPeriodImage, stores: EmptyStoresImage };

/**
 * Says why there is nothing to show, with buttons as `children`. It shows an `illustration`
 * (`period` or `stores`) or an `icon`. `isBare` leaves out the card, for use inside one.
 */
export default function EmptyState({
  illustration,
  icon,
  tone,
  title,
  message,
  isBare,
  children,
}) {
  const Illustration = ILLUSTRATIONS[illustration];
  const Container = isBare ? Column : Card;
  return (
    <Container gap="lg" align="center" style={styles.container}>
      {Illustration ? (
        <View aria-hidden>
          <Illustration width={176} height={108} />
        </View>
      ) : (
        <IconTile icon={icon} tone={tone} size={56} />
      )}
      <Column gap={6} style={styles.texts}>
        <Text
          role="heading"
          variant={isBare ? 'subheading' : 'heading'}
          align="center"
        >
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {children ? (
        <Row wrap gap="md" justify="center">
          {children}
        </Row>
      ) : null}
    </Container>
  );
}
