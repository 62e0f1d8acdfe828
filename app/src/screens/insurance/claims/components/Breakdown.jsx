import { explainPayout } from '@rafiq/rules/claims/explanation';
import { StyleSheet, View } from 'react-native';
import Stack from '../../../../components/common/Stack';
import Text from '../../../../components/common/Text';
import { useText } from '../../../../hooks/useText';
import { colors, radius, space } from '../../../../styles/tokens';

const FILLS = {
  payable: colors.success,
  copay: colors.primarySoft,
  ineligible: colors.danger,
  overLimit: colors.label,
};

const Line = ({ label, amount, part, total, color = 'heading' }) => (
  <Stack row wrap gap="sm" accessible>
    <Stack row gap="sm" style={styles.label}>
      {part && <View style={[styles.dot, { backgroundColor: FILLS[part] }]} />}
      <Text variant={total ? 'row' : 'strong'} style={styles.label}>
        {label}
      </Text>
    </Stack>
    <Text variant={total ? 'section' : 'strong'} color={color}>
      {amount}
    </Text>
  </Stack>
);

/** A payout as a bar, and as rows that sum to what was claimed. `brief` leaves out the advice. */
const Breakdown = ({ claim, brief }) => {
  const { t, language, money } = useText();
  const { breakdown, payoutCurrency } = claim;
  const rows = explainPayout(claim, t, language);
  const payable = rows.at(-1);
  const amountOf = ({ amount }) => money(amount, payoutCurrency);
  return (
    <Stack>
      <View aria-hidden style={styles.bar}>
        {[...rows]
          .reverse()
          .filter(({ amount }) => amount)
          .map(({ part, amount }) => (
            <View
              key={part}
              style={[
                styles.share,
                { flexGrow: (100 * amount) / breakdown.claimed, backgroundColor: FILLS[part] },
              ]}
            />
          ))}
      </View>
      <Line label={t('payout.claimed')} amount={money(breakdown.claimed, payoutCurrency)} />
      {rows.slice(0, -1).map(row => (
        <Stack key={row.part} gap={2}>
          <Line part={row.part} label={row.label} amount={`− ${amountOf(row)}`} />
          <Stack gap={2} style={styles.why}>
            <Text variant={brief ? 'small' : 'body'}>{row.why}</Text>
            {!brief && <Text variant="small">{row.action}</Text>}
          </Stack>
        </Stack>
      ))}
      <View style={styles.rule} />
      <Line
        total
        color={payable.amount ? 'success' : undefined}
        part="payable"
        label={payable.label}
        amount={amountOf(payable)}
      />
    </Stack>
  );
};

const styles = StyleSheet.create({
  bar: { height: 12, flexDirection: 'row', gap: 2, borderRadius: radius.pill, overflow: 'hidden' },
  share: { minWidth: 4 },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  label: { flexGrow: 1, flexShrink: 1 },
  why: { paddingStart: 10 + space.sm },
  rule: { height: 1, backgroundColor: colors.border },
});

export default Breakdown;
