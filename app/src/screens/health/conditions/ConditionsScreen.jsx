import { useApiList } from '../../../api/queries';
import { useUnsent } from '../../../api/writes';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Pill from '../../../components/common/Pill';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { toast } from '../../../services/toast';
import RecordList from '../shared/RecordList';
import { setConditionStatus } from './writes';

const ConditionCard = ({ condition, readOnly }) => {
  const { t, date, local } = useText();
  const { origin, status, code, diagnosedAt, unsent } = condition;
  const active = status === 'active';
  const next = active ? 'resolved' : 'active';
  const since = diagnosedAt && t('conditions.since', { date: date(diagnosedAt) });
  const change = async () =>
    toast.outcome(await setConditionStatus(condition, next), t(`conditions.marked.${next}`));
  return (
    <Card>
      <Row
        bare
        icon={origin === 'self' ? 'account-edit-outline' : 'stethoscope'}
        tone={active ? 'primary' : 'neutral'}
        title={local(condition)}
        subtitle={[since, code].filter(Boolean).join(' · ')}
      >
        <Stack row wrap gap="xs">
          <Pill tone={active ? 'underway' : 'done'} label={t(`conditions.status.${status}`)} />
          <Pill tone="neutral" label={t(`conditions.origin.${origin}`)} />
          {unsent && <Pill tone="waiting" label={t('unsent.notSent')} />}
        </Stack>
      </Row>
      {origin !== 'self' && <Text variant="small">{t('conditions.readOnly')}</Text>}
      {origin === 'self' && !readOnly && (
        <Button small kind="tinted" title={t(`conditions.mark.${next}`)} onPress={change} />
      )}
    </Card>
  );
};

const ConditionsScreen = () => {
  const { member } = useFamily();
  const query = useApiList('/conditions', { memberId: member.id });
  const changes = useUnsent('conditionStatus').filter(write => !write.refusal);
  const changed = new Map(changes.map(({ change }) => [change.id, { ...change, unsent: true }]));
  const items = query.items
    ?.map(condition => ({ ...condition, ...changed.get(condition.id) }))
    .sort((a, b) => a.status.localeCompare(b.status));
  return (
    <RecordList
      name="conditions"
      icon="clipboard-pulse-outline"
      query={query}
      items={items}
      unsentKind="condition"
      unsentTitle={body => body.name}
      renderItem={condition => <ConditionCard condition={condition} readOnly={member.readOnly} />}
    />
  );
};

export default ConditionsScreen;
