import { submit, useUnsent } from '../../../api/writes';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Pill from '../../../components/common/Pill';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import NotSent from '../../../components/records/NotSent';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';

const InterventionCard = ({ intervention }) => {
  const { t, local, date } = useText();
  const { member } = useFamily();
  const { id, sentBy, sentAt, acknowledgedAt } = intervention;
  const path = `/interventions/${id}/acknowledge`;
  const queued = useUnsent('intervention').some(write => write.path === path && !write.refusal);
  const read = Boolean(acknowledgedAt) || queued;
  const acknowledge = () =>
    submit({ kind: 'intervention', path, refresh: ['/interventions', '/home'] });
  return (
    <Card strip={read ? undefined : 'waiting'}>
      <Stack row wrap justify="space-between" gap="xs">
        <Text variant="label">{sentBy}</Text>
        <Text variant="small">{date(sentAt, 'dayMonth')}</Text>
      </Stack>
      <Text>{local(intervention, 'text')}</Text>
      {read ? (
        <Stack row wrap gap="xs">
          <Pill tone="done" icon="check" label={t('journey.acknowledged')} />
          {queued && <NotSent offlineOnly />}
        </Stack>
      ) : (
        <Button
          small
          title={t('journey.acknowledge')}
          disabled={member.readOnly}
          onPress={acknowledge}
        />
      )}
    </Card>
  );
};

export default InterventionCard;
