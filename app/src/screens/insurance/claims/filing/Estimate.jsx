import { describeRate } from '@rafiq/rules/claims/explanation';
import { payout } from '@rafiq/rules/claims/payout';
import { toMajor, toMinor } from '@rafiq/rules/common/money';
import Card from '../../../../components/common/Card';
import Text from '../../../../components/common/Text';
import { useText } from '../../../../hooks/useText';
import Breakdown from '../components/Breakdown';

/** The decision's own rule, run as if the whole bill were eligible. Nothing if it cannot be run. */
function estimateOf(bill, benefit) {
  const { currency, copayPct } = benefit;
  try {
    const parts = payout(bill, { ...benefit, remaining: toMinor(benefit.remaining, currency) });
    const inMajor = Object.entries(parts).map(([part, minor]) => [part, toMajor(minor, currency)]);
    return {
      type: 'cash',
      breakdown: Object.fromEntries(inMajor),
      payoutCurrency: currency,
      copayPct,
    };
  } catch {
    return undefined;
  }
}

const Estimate = ({ amount, currency, benefit, rate }) => {
  const { t, money, percent } = useText();
  const foreign = currency !== benefit.currency;
  const estimate =
    (!foreign || rate) && estimateOf({ amount, currency, rate: foreign ? rate : '1' }, benefit);
  const rateText = describeRate({ rate, currency, payoutCurrency: benefit.currency });
  return (
    <Card title={t('filing.estimate')} icon="calculator-variant-outline">
      {estimate ? (
        <>
          <Breakdown brief claim={estimate} />
          {foreign && <Text variant="small">{`${t('claimField.rate')}: ${rateText}`}</Text>}
          <Text variant="small">{t('filing.estimateHint')}</Text>
        </>
      ) : (
        <Text>
          {t('filing.noRate', {
            currency: benefit.currency,
            percent: percent(benefit.copayPct),
            amount: money(benefit.remaining, benefit.currency),
          })}
        </Text>
      )}
    </Card>
  );
};

export default Estimate;
