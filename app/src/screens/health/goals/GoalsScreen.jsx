import { describeValue } from '@rafiq/rules/vitals/describe';
import { useApiList } from '../../../api/queries';
import { submit, useUnsent } from '../../../api/writes';
import Card from '../../../components/common/Card';
import IconButton from '../../../components/common/IconButton';
import Pill from '../../../components/common/Pill';
import ProgressTrack from '../../../components/common/ProgressTrack';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { confirm } from '../../../services/confirm';
import { toast } from '../../../services/toast';
import RecordList from '../shared/RecordList';
import { useUnits } from '../shared/useRecord';
import { VITAL_ICONS } from '../shared/vitals';

const TONES = { active: 'underway', met: 'done', missed: 'neutral' };
const pathOf = goal => `/goals/${goal.id}`;

const GoalCard = ({ goal, readOnly }) => {
  const { t, date } = useText();
  const { metric, status, direction, target, latest, progress, endDate, metAt } = goal;
  const { today } = useFamily();
  const unit = useUnits()(metric);
  const shown = value => describeValue({ value }, unit, t);
  const title = t(`goals.metrics.${metric}`);
  const reading = endDate < today ? 'goals.atEnd' : 'goals.latest';

  async function remove() {
    const question = { title: t('goals.removeAsk'), action: t('common.delete'), destructive: true };
    if (!(await confirm(question))) return;
    const write = {
      kind: 'goalRemoved',
      method: 'DELETE',
      path: pathOf(goal),
      refresh: ['/goals'],
    };
    toast.outcome(await submit(write), t('goals.removed'));
  }

  return (
    <Card strip={TONES[status]}>
      <Row
        bare
        icon={status === 'met' ? 'trophy-outline' : VITAL_ICONS[metric]}
        tone={TONES[status]}
        title={title}
        subtitle={t(`goals.aim.${direction}`, { target: shown(target) })}
        trailing={
          !readOnly && (
            <IconButton
              icon="trash-can-outline"
              color="muted"
              label={t('goals.remove', { title })}
              onPress={remove}
            />
          )
        }
      />
      <ProgressTrack
        label={latest == null ? t('goals.noReading') : t(reading, { value: shown(latest) })}
        value={progress == null ? '' : `${Math.floor(progress * 100)}%`}
        share={progress ?? 0}
        tone={status === 'active' ? 'primary' : TONES[status]}
      />
      <Stack row wrap justify="space-between">
        <Pill tone={TONES[status]} label={t(`goals.status.${status}`)} />
        <Text variant="small">{t(`goals.dates.${status}`, { date: date(metAt ?? endDate) })}</Text>
      </Stack>
    </Card>
  );
};

const GoalsScreen = () => {
  const { t } = useText();
  const { member } = useFamily();
  const query = useApiList('/goals', { memberId: member.id });
  const removed = useUnsent('goalRemoved').filter(write => !write.refusal);
  return (
    <RecordList
      name="goals"
      icon="flag-checkered"
      query={query}
      items={query.items?.filter(goal => !removed.some(({ path }) => path === pathOf(goal)))}
      unsentKind="goal"
      unsentTitle={({ metric }) => t(`goals.metrics.${metric}`)}
      renderItem={goal => <GoalCard goal={goal} readOnly={member.readOnly} />}
    />
  );
};

export default GoalsScreen;
