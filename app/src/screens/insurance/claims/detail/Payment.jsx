import { leftToRight } from '@rafiq/rules/common/input';
import Card from '../../../../components/common/Card';
import Pairs from '../../../../components/common/Pairs';
import Text from '../../../../components/common/Text';
import { useText } from '../../../../hooks/useText';
import Reason from '../components/Reason';

const ICONS = { paid: 'cash-check', batched: 'bank-transfer', returned: 'cash-refund' };

const Payment = ({ payment, settled }) => {
  const { t, date, money } = useText();
  const { status, paidAt, maskedIban } = payment;
  return (
    <Card
      title={t(`claim.payment.${status}`)}
      icon={ICONS[status]}
      trailing={<Text variant="row">{money(payment.amount, payment.currency)}</Text>}
    >
      <Reason reason={payment.reason} brief={settled} />
      <Pairs
        items={[
          { label: t('claimField.paidOn'), value: status === 'paid' ? date(paidAt) : null },
          {
            label: t('claimField.paymentRef'),
            value: leftToRight(payment.paymentRef ?? payment.reference),
          },
          { label: t('claimField.account'), value: maskedIban && leftToRight(maskedIban) },
        ]}
      />
    </Card>
  );
};

export default Payment;
