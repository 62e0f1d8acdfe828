import { awaitsPayment } from '@rafiq/rules/medications/orders';
import Pill from '../../../../components/common/Pill';
import { useText } from '../../../../hooks/useText';

const TONES = {
  placed: 'underway',
  paid: 'underway',
  ready: 'waiting',
  dispatched: 'underway',
  delivered: 'done',
  cancelled: 'refused',
};

const OrderPill = ({ order }) => {
  const { t } = useText();
  return awaitsPayment(order) ? (
    <Pill tone="waiting" label={t('orders.toPay')} />
  ) : (
    <Pill tone={TONES[order.status]} label={t(`orders.status.${order.status}`)} />
  );
};

export default OrderPill;
