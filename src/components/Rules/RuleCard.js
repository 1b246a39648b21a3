import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  Divider,
  IconTile,
  Row,
  Switch,
  Text,
} from '@/common';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import {
  useCreateRuleMutation,
  useUpdateRuleMutation,
} from '@/store/recommendations/recommendationsApi';
import { RULE_DEFINITIONS } from '@/utils/rules';
import ThresholdDialog from './ThresholdDialog';

export default function RuleCard({ rule }) {
  const { t } = useTranslation();
  const thresholdDialog = useDisclosure();
  const [createRule] = useCreateRuleMutation();
  const [updateRule] = useUpdateRuleMutation();
  const { id, kind, threshold, enabled } = rule;
  const { icon, tone } = RULE_DEFINITIONS[kind];
  const name = t(`rules.kinds.${kind}.name`);

  function saveRule(changes, idempotencyKey) {
    const input = { kind, threshold, enabled, ...changes };
    return (
      id
        ? updateRule({ ...input, id })
        : createRule({ ...input, idempotencyKey })
    ).unwrap();
  }
  const toggle = useAction((isEnabled, idempotencyKey) =>
    saveRule({ enabled: isEnabled }, idempotencyKey),
  );

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone={enabled ? tone : 'neutral'} />
        <Column fill gap="xxs">
          <Text role="heading" variant="subheading">
            {name}
          </Text>
          <Text variant="small" color="textMuted">
            {t(`rules.kinds.${kind}.description`)}
          </Text>
        </Column>
        <Switch
          requiresNetwork
          label={name}
          value={enabled}
          disabled={toggle.isRunning}
          onChange={toggle.run}
        />
      </Row>
      <Divider />
      <Row gap="md">
        <Column fill>
          <Text weight="medium" color={enabled ? 'text' : 'textMuted'}>
            {t(`rules.kinds.${kind}.threshold`, { count: threshold })}
          </Text>
        </Column>
        <Button
          requiresNetwork
          variant="secondary"
          icon="pencil-outline"
          label={t('actions.edit')}
          aria-label={t('rules.editThreshold', { name })}
          onPress={thresholdDialog.open}
        />
      </Row>
      {thresholdDialog.isOpen && (
        <ThresholdDialog
          rule={rule}
          saveRule={saveRule}
          onClose={thresholdDialog.close}
        />
      )}
    </Card>
  );
}
