import { foldDigits } from '@rafiq/rules/common/input';
import { awaitsPayment } from '@rafiq/rules/medications/orders';
import { orderSchema } from '@rafiq/rules/medications/schemas';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { sendNow } from '../../../api/client';
import { refresh } from '../../../api/queries';
import Card from '../../../components/common/Card';
import Pairs from '../../../components/common/Pairs';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import ControlField from '../../../components/form/ControlField';
import SubmitButton from '../../../components/form/SubmitButton';
import TextField from '../../../components/form/TextField';
import Tiles from '../../../components/form/Tiles';
import { useAppForm } from '../../../components/form/useAppForm';
import { useLeaveGuard } from '../../../components/form/useLeaveGuard';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import PharmacyPicker from './components/PharmacyPicker';
import { useMedications } from './useMedications';

const FULFILMENTS = { delivery: 'truck-delivery-outline', pickup: 'store-outline' };

const ReorderScreen = ({ navigation, route: { params } }) => {
  const { t, local, money } = useText();
  const { memberOf } = useFamily();
  const { medications } = useMedications();
  const [medication] = useState(() => medications.find(({ id }) => id === params.id));
  // However often it is sent, this screen's order is one order.
  const [id] = useState(uuid);
  const form = useAppForm({
    schema: orderSchema,
    defaultValues: { qty: '1', fulfilment: 'delivery', address: '', pharmacy: null },
    toInput: ({ pharmacy, ...order }) => ({ ...order, id, pharmacyId: pharmacy?.id }),
  });
  useLeaveGuard(form);
  const { qty, fulfilment } = useWatch({ control: form.control });
  const { unitCopay, currency, maxQty, refillsLeft } = medication;
  const orderable = /^\d+$/.test(qty) && qty > 0 && qty <= maxQty;

  async function place(_, body) {
    const order = await sendNow(`/medications/${medication.id}/orders`, body);
    refresh(['/medications', '/orders']);
    navigation.replace('Order', { id, pay: awaitsPayment(order) });
  }

  return (
    <Screen
      title={t('orders.reorder')}
      subtitle={local(memberOf(medication.memberId), 'fullName')}
      footer={<SubmitButton form={form} title={t('orders.place')} onSubmit={place} />}
    >
      <Card>
        <Row bare icon="pill" title={local(medication)} subtitle={local(medication, 'dose')} />
        <TextField
          form={form}
          name="qty"
          label={t('orders.qty')}
          hint={t('orders.qtyHint', { maxQty })}
          inputMode="numeric"
          clean={foldDigits}
          ltr
        />
        <ControlField
          as={Tiles}
          form={form}
          name="fulfilment"
          label={t('orders.how')}
          options={Object.entries(FULFILMENTS).map(([value, icon]) => ({
            value,
            icon,
            label: t(`orders.${value}`),
          }))}
        />
        {fulfilment === 'delivery' ? (
          <TextField
            form={form}
            name="address"
            label={t('orders.address')}
            autoComplete="street-address"
            multiline
          />
        ) : (
          <ControlField
            as={PharmacyPicker}
            form={form}
            name="pharmacy"
            label={t('orders.pharmacy')}
            hint={t('orders.pharmacyHint')}
          />
        )}
        <Pairs
          items={[
            orderable && { label: t('orders.copay'), value: money(unitCopay * qty, currency) },
            { label: t('orders.refillsAfter'), value: String(refillsLeft - 1) },
          ]}
        />
      </Card>
    </Screen>
  );
};

export default ReorderScreen;
