import { bookingSchema, MODES, serviceName } from '@rafiq/rules/booking/appointment';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as uuid, v5 as derivedUuid } from 'uuid';
import { sendNow } from '../../../../api/client';
import { refresh, useApi } from '../../../../api/queries';
import Card from '../../../../components/common/Card';
import Loaded from '../../../../components/common/Loaded';
import Screen from '../../../../components/common/Screen';
import Text from '../../../../components/common/Text';
import ControlField from '../../../../components/form/ControlField';
import Select from '../../../../components/form/Select';
import SubmitButton from '../../../../components/form/SubmitButton';
import TextField from '../../../../components/form/TextField';
import Tiles from '../../../../components/form/Tiles';
import { useAppForm } from '../../../../components/form/useAppForm';
import { useLeaveGuard } from '../../../../components/form/useLeaveGuard';
import { useText } from '../../../../hooks/useText';
import { openLink } from '../../../../navigation/links';
import { toast } from '../../../../services/toast';
import { MODE_ICONS } from '../modes';
import SlotPicker from './SlotPicker';

const ProviderField = ({ form, search, onChange }) => {
  const { t, local, date } = useText();
  const query = useApi('/slots/providers', { ...search, limit: 200 }, { keep: false });
  const optionOf = provider => ({
    value: provider.id,
    label: local(provider),
    hint: [local(provider, 'city'), t('booking.next', { when: date(provider.nextStart, 'day') })]
      .filter(Boolean)
      .join(' · '),
  });
  return (
    <Loaded query={query} rows={1}>
      {({ items }) => (
        <ControlField
          as={Select}
          form={form}
          name="providerId"
          label={t('providers.one')}
          options={items.map(optionOf)}
          onChange={onChange}
        />
      )}
    </Loaded>
  );
};

/** `offered` lists the free `{ mode, service }` pairs, of one provider if `fixedProviderId` is given. */
const BookingForm = ({ member, offered, fixedProviderId = null, children }) => {
  const { t, date, language, local } = useText();
  const [visit] = useState(uuid);
  const servicesOf = mode => offered.filter(pair => pair.mode === mode).map(pair => pair.service);
  const form = useAppForm({
    schema: bookingSchema,
    defaultValues: {
      mode: MODES.find(one => servicesOf(one).length),
      service: null,
      providerId: fixedProviderId,
      slot: null,
      address: '',
    },
    toInput: ({ mode, service, slot, address }) => ({
      memberId: member.id,
      slotId: slot.id,
      mode,
      service,
      address,
    }),
  });
  useLeaveGuard(form);
  const { mode, service, providerId, slot } = useWatch({ control: form.control });

  const dropSlot = () => form.setValue('slot', null);
  function dropProvider() {
    form.setValue('providerId', fixedProviderId);
    dropSlot();
  }
  function changeMode(other) {
    if (!servicesOf(other).includes(service)) form.setValue('service', null);
    dropProvider();
  }

  async function book(_, body) {
    try {
      // The same choice has the same id, so trying again after a lost answer finds its booking.
      await sendNow('/appointments', { ...body, id: derivedUuid(body.slotId + member.id, visit) });
    } catch (error) {
      if (error.code === 'slotTaken') dropSlot();
      throw error;
    } finally {
      refresh(['/appointments', '/slots']);
    }
    toast.success(t('booking.booked'));
    openLink('rafiq://appointments', { replace: true });
  }

  const footer = (
    <>
      {slot && (
        <Text variant="strong" center>
          {t('booking.summary', {
            name: local(member, 'fullName'),
            day: date(slot.start, 'day'),
            time: date(slot.start, 'time'),
          })}
        </Text>
      )}
      <SubmitButton
        form={form}
        kind="booking"
        title={t('booking.confirm')}
        disabled={!slot || member.readOnly}
        onSubmit={book}
      />
    </>
  );

  return (
    <Screen title={t('booking.title')} switcher footer={footer}>
      {children}
      <Card>
        <ControlField
          as={Tiles}
          form={form}
          name="mode"
          label={t('booking.mode')}
          options={MODES.map(one => ({
            value: one,
            label: t(`booking.modes.${one}`),
            icon: MODE_ICONS[one],
            disabled: !servicesOf(one).length,
          }))}
          onChange={changeMode}
        />
        <ControlField
          as={Select}
          form={form}
          name="service"
          label={t('booking.service')}
          options={servicesOf(mode).map(one => ({ value: one, label: serviceName(one, language) }))}
          onChange={dropProvider}
        />
        {service && !fixedProviderId && (
          <ProviderField form={form} search={{ mode, service }} onChange={dropSlot} />
        )}
        {service && providerId && (
          <ControlField
            as={SlotPicker}
            form={form}
            name="slot"
            search={{ mode, service, providerId }}
          />
        )}
        {mode === 'home' && (
          <TextField
            form={form}
            name="address"
            label={t('booking.address')}
            autoComplete="street-address"
            multiline
          />
        )}
      </Card>
    </Screen>
  );
};

export default BookingForm;
