import {
  CardSection,
  Column,
  Icon,
  IconTile,
  Row,
  Text,
  Touchable,
} from '@/common';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsBlockedOffline } from '@/hooks/useIsBlockedOffline';

/** A row of a flush card that opens `dialog`, a component that takes `onClose`. */
export default function AccountAction({
  icon,
  tone,
  label,
  hint,
  dialog: ActionDialog,
}) {
  const { isOpen, open, close } = useDisclosure();
  const isBlockedOffline = useIsBlockedOffline(true);

  return (
    <>
      <Touchable
        aria-label={label}
        isBlockedOffline={isBlockedOffline}
        onPress={open}
      >
        <CardSection>
          <Row gap="md">
            <IconTile icon={icon} tone={isBlockedOffline ? 'neutral' : tone} />
            <Column fill>
              <Text
                weight="medium"
                color={isBlockedOffline ? 'textMuted' : 'text'}
              >
                {label}
              </Text>
              <Text variant="caption" color="textMuted">
                {hint}
              </Text>
            </Column>
            <Icon
              name={isBlockedOffline ? 'cloud-off-outline' : 'chevron-right'}
              color="textMuted"
            />
          </Row>
        </CardSection>
      </Touchable>
      {isOpen && <ActionDialog onClose={close} />}
    </>
  );
}
