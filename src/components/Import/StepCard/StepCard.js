import {
  Button,
  Card,
  CardSection,
  Column,
  Divider,
  IconTile,
  Row,
  Text,
} from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import StepIndicator from './StepIndicator';
import styles from './styles';

/** A button of a `StepCard`'s footer. On a phone the buttons share its width. */
export function StepButton(props) {
  const { isPhone } = useBreakpoint();
  return <Button {...props} style={isPhone && styles.phoneButton} />;
}

/** The frame of every step. `details` are joined below the title, and `children` must scroll. */
export default function StepCard({ step, title, details, footer, children }) {
  const { isPhone } = useBreakpoint();
  return (
    <Card isFlush fill>
      <CardSection>
        <Row gap="md">
          {!isPhone && <IconTile icon="file-delimited-outline" />}
          <Column fill>
            <Text
              role="heading"
              weight="semiBold"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {title}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {details.filter(Boolean).join(' · ')}
            </Text>
          </Column>
          <StepIndicator step={step} />
        </Row>
      </CardSection>
      <Divider />
      <Column fill>{children}</Column>
      {footer && (
        <>
          <Divider />
          <CardSection>
            <Row wrap gap="md" justify="flex-end">
              {footer}
            </Row>
          </CardSection>
        </>
      )}
    </Card>
  );
}
