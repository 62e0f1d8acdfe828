import { describeValue } from '@rafiq/rules/vitals/describe';
import IconButton from '../../../components/common/IconButton';
import Pill from '../../../components/common/Pill';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import { useText } from '../../../hooks/useText';
import { confirm } from '../../../services/confirm';
import { deleteReading } from '../../../services/healthRecord';
import { toast } from '../../../services/toast';
import { useUnits } from '../shared/useRecord';
import { SEVERITY_TONES, severityOf } from '../shared/vitals';

const ReadingRow = ({ reading, subject, readOnly }) => {
  const { t, date } = useText();
  const { kind, source, resting, takenAt, writeId } = reading;
  const value = describeValue(reading, useUnits()(kind), t);
  const when = date(takenAt, kind === 'steps' ? 'day' : 'dateTime');
  const severity = severityOf(reading, subject.age);
  // A device's reading has no id to delete it by until the server has it.
  const deletable = !readOnly && !(writeId && source === 'device');

  async function remove() {
    const agreed = await confirm({
      title: t('health.delete.ask'),
      message: t('health.delete.hint', { value, when }),
      action: t('common.delete'),
      destructive: true,
    });
    if (agreed) toast.outcome(await deleteReading(subject, reading), t('health.delete.done'));
  }

  return (
    <Row
      icon={source === 'manual' ? 'pencil-outline' : 'watch'}
      tone={SEVERITY_TONES[severity] ?? 'neutral'}
      title={value}
      subtitle={[when, t(`health.source.${source}`), resting && t('health.resting')]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        deletable && (
          <IconButton
            icon="trash-can-outline"
            color="muted"
            label={t('health.delete.label', { value })}
            onPress={remove}
          />
        )
      }
    >
      {Boolean(severity || writeId) && (
        <Stack row wrap gap="xs">
          {severity && (
            <Pill tone={SEVERITY_TONES[severity]} label={t(`twin.severities.${severity}`)} />
          )}
          {writeId && (
            <Pill tone="waiting" icon="cloud-upload-outline" label={t('unsent.notSent')} />
          )}
        </Stack>
      )}
    </Row>
  );
};

export default ReadingRow;
