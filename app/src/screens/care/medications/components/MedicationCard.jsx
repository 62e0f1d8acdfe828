import { useNavigation } from '@react-navigation/native';
import Button from '../../../../components/common/Button';
import Card from '../../../../components/common/Card';
import Pill from '../../../../components/common/Pill';
import Stack from '../../../../components/common/Stack';
import Text from '../../../../components/common/Text';
import Headline from '../../../../components/records/Headline';
import NotSent from '../../../../components/records/NotSent';
import { useText } from '../../../../hooks/useText';
import { openLink } from '../../../../navigation/links';
import { confirm } from '../../../../services/confirm';

const MedicationCard = ({ medication, readOnly }) => {
  const { t, local } = useText();
  const navigation = useNavigation();
  const { id, times, remind, refillsLeft } = medication;
  const prescribed = medication.origin === 'prescribed';
  const name = local(medication);

  async function reorder() {
    if (refillsLeft > 0) return navigation.navigate('Reorder', { id });
    const wanted = await confirm({
      title: t('orders.noRefills'),
      message: t('orders.noRefillsHint', { name }),
      action: t('booking.title'),
      cancel: t('common.notNow'),
    });
    return wanted && openLink('rafiq://book');
  }

  return (
    <Card>
      <Headline icon="pill">
        <Text variant="row">{name}</Text>
        <Text variant="small">{local(medication, 'dose')}</Text>
      </Headline>
      <Stack row wrap gap="sm">
        {times.map(time => (
          <Pill key={time} icon={remind ? 'bell-outline' : 'bell-off-outline'} label={time} />
        ))}
        {!times.length && <Pill label={t('medications.whenNeeded')} />}
        {prescribed && (
          <Pill
            tone={refillsLeft ? 'neutral' : 'waiting'}
            label={t('medications.refills', { refillsLeft })}
          />
        )}
        {medication.unsent && <NotSent />}
      </Stack>
      {!readOnly && (
        <Stack row wrap gap="sm">
          <Button
            small
            grow
            kind="tinted"
            title={t('common.edit')}
            label={`${t('common.edit')} ${name}`}
            onPress={() => navigation.navigate('Medication', { id })}
          />
          {prescribed && (
            <Button
              small
              grow
              title={t('orders.reorder')}
              label={`${t('orders.reorder')} ${name}`}
              onPress={reorder}
            />
          )}
        </Stack>
      )}
    </Card>
  );
};

export default MedicationCard;
