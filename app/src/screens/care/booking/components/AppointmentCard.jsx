import { serviceName, whyNotCancel, whyNotJoin } from '@rafiq/rules/booking/appointment';
import { leftToRight } from '@rafiq/rules/common/input';
import { useNavigation } from '@react-navigation/native';
import { sendNow } from '../../../../api/client';
import { useNow } from '../../../../api/clock';
import { refresh } from '../../../../api/queries';
import Button from '../../../../components/common/Button';
import Card from '../../../../components/common/Card';
import Pairs from '../../../../components/common/Pairs';
import Pill from '../../../../components/common/Pill';
import Stack from '../../../../components/common/Stack';
import Text from '../../../../components/common/Text';
import Headline from '../../../../components/records/Headline';
import { useText } from '../../../../hooks/useText';
import { openLink } from '../../../../navigation/links';
import { confirm } from '../../../../services/confirm';
import { toast } from '../../../../services/toast';
import { MODE_ICONS } from '../modes';

const TONES = { booked: 'underway', completed: 'done', cancelled: 'neutral', no_show: 'waiting' };

const Actions = ({ appointment }) => {
  const { t } = useText();
  const navigation = useNavigation();
  const now = useNow(5_000);
  const { id, mode, providerId } = appointment;
  const [noJoin, noCancel] = [whyNotJoin(appointment, now), whyNotCancel(appointment, now)];
  const virtual = mode === 'virtual';

  async function cancel() {
    const agreed = await confirm({
      title: t('appointments.cancelAsk'),
      message: t('appointments.cancelHint'),
      action: t('appointments.cancel'),
      cancel: t('appointments.keep'),
      destructive: true,
    });
    if (!agreed) return;
    await sendNow(`/appointments/${id}/cancel`);
    await refresh(['/appointments']);
    toast.success(t('appointments.cancelled'));
  }
  const join = () =>
    navigation.navigate('Call', {
      path: `/appointments/${id}`,
      callback: { topic: 'appointment' },
    });
  const reasons = virtual ? [noJoin, noJoin && noCancel] : [noCancel];

  return (
    <>
      {reasons.filter(Boolean).map(reason => (
        <Text key={reason} variant="small">
          {t(`errors.${reason}`)}
        </Text>
      ))}
      <Stack row wrap gap="sm">
        <Button
          small
          grow
          kind="dangerTinted"
          title={t('common.cancel')}
          disabled={Boolean(noCancel)}
          onPress={cancel}
        />
        <Button
          small
          grow
          kind="tinted"
          title={t('providers.one')}
          onPress={() => openLink(`rafiq://providers/${providerId}`)}
        />
        {virtual && (
          <Button
            small
            grow
            title={t('appointments.join')}
            disabled={Boolean(noJoin)}
            onPress={join}
          />
        )}
      </Stack>
    </>
  );
};

const AppointmentCard = ({ appointment, actionable }) => {
  const { t, date, local, language } = useText();
  const { status, mode, provider, slotStart } = appointment;
  const where = { in_person: local(provider, 'address'), home: appointment.address }[mode];
  return (
    <Card strip={TONES[status]}>
      <Headline icon={MODE_ICONS[mode]} tone={TONES[status]}>
        <Text variant="row">{serviceName(appointment.service, language)}</Text>
        <Text variant="small">{local(provider)}</Text>
        <Pill tone={TONES[status]} label={t(`appointments.status.${status}`)} />
      </Headline>
      <Pairs
        items={[
          { label: t('booking.day'), value: date(slotStart, actionable ? 'day' : 'date') },
          { label: t('booking.time'), value: date(slotStart, 'time') },
          { label: t('booking.mode'), value: t(`booking.modes.${mode}`) },
          { label: t('appointments.reference'), value: leftToRight(appointment.reference) },
          { label: t('providers.address'), value: where, wide: true },
        ]}
      />
      {actionable && <Actions appointment={appointment} />}
    </Card>
  );
};

export default AppointmentCard;
