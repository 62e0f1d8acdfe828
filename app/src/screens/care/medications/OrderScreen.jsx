import { leftToRight } from '@rafiq/rules/common/input';
import { awaitsPayment, memberMayCancel } from '@rafiq/rules/medications/orders';
import { useEffect } from 'react';
import { sendNow } from '../../../api/client';
import { refresh, useApi } from '../../../api/queries';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Notice from '../../../components/common/Notice';
import Pairs from '../../../components/common/Pairs';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import Text from '../../../components/common/Text';
import Headline from '../../../components/records/Headline';
import History from '../../../components/records/History';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import { confirm } from '../../../services/confirm';
import { LOOKS, stageOf } from './orderLooks';

/** The key of the sentence that says what happens next. */
function nextOf(order) {
  if (awaitsPayment(order)) return 'pay';
  return memberMayCancel(order) ? 'preparing' : order.status;
}

const OrderScreen = ({ navigation, route: { params } }) => {
  const { id, pay } = params;
  const { t, local, money } = useText();
  const { memberOf } = useFamily();
  const query = useApi(`/orders/${id}`);
  const mayAct = query.data && !memberOf(query.data.memberId)?.readOnly;
  useEffect(() => {
    if (pay) navigation.navigate('Checkout', { id });
  }, [navigation, id, pay]);

  async function cancel() {
    const question = {
      title: t('orders.cancelAsk'),
      message: t('orders.cancelHint'),
      action: t('orders.cancel'),
      cancel: t('orders.keep'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await sendNow(`/orders/${id}/cancel`);
    await refresh(['/orders', '/medications']);
  }

  return (
    <Screen
      title={t('orders.one')}
      subtitle={query.data && leftToRight(query.data.reference)}
      query={query}
    >
      {order => {
        const amount = money(order.copay, order.currency);
        const { pharmacy } = order;
        const stage = stageOf(order);
        return (
          <>
            <Card strip={LOOKS[stage].tone} aria-live="polite">
              <Headline {...LOOKS[stage]}>
                <Text variant="section" color={LOOKS[stage].tone} heading>
                  {t(`orders.status.${stage}`)}
                </Text>
              </Headline>
              <Text color="label">{t(`orders.next.${nextOf(order)}`)}</Text>
              {order.refund && (
                <Notice icon="cash-refund" message={t(`orders.refund.${order.refund}`)} />
              )}
              {mayAct && awaitsPayment(order) && (
                <Button
                  icon="credit-card-outline"
                  title={t('orders.pay', { amount })}
                  onPress={() => navigation.navigate('Checkout', { id })}
                />
              )}
            </Card>
            <Card>
              <Row bare icon="pill" title={local(order)} subtitle={local(order, 'dose')} />
              <Pairs
                items={[
                  { label: t('orders.qty'), value: String(order.qty) },
                  { label: t('orders.how'), value: t(`orders.${order.fulfilment}`) },
                  {
                    label: t(
                      order.payment === 'on_handover' ? 'orders.copayOnHandover' : 'orders.copay',
                    ),
                    value: amount,
                    wide: true,
                  },
                  { label: t('orders.address'), value: order.address, wide: true },
                ]}
              />
              {pharmacy && (
                <Row
                  icon="store-outline"
                  title={local(pharmacy)}
                  subtitle={local(pharmacy, 'address')}
                  onPress={() => openLink(`rafiq://providers/${pharmacy.id}`)}
                />
              )}
            </Card>
            <History
              timeline={order.timeline}
              looks={LOOKS}
              describe={({ event }) => ({ title: t(`orders.status.${event}`) })}
            />
            {mayAct && memberMayCancel(order) && (
              <Button kind="dangerTinted" title={t('orders.cancel')} onPress={cancel} />
            )}
          </>
        );
      }}
    </Screen>
  );
};

export default OrderScreen;
