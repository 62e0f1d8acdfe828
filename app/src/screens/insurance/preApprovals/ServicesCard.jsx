import { StyleSheet } from 'react-native';
import Card from '../../../components/common/Card';
import Notice from '../../../components/common/Notice';
import Pill from '../../../components/common/Pill';
import ProgressTrack from '../../../components/common/ProgressTrack';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useText } from '../../../hooks/useText';
import { colors, space } from '../../../styles/tokens';

function verdictOf({ requestedQty, approvedQty }) {
  if (approvedQty === null) return ['requested', 'neutral'];
  if (!approvedQty) return ['refused', 'refused'];
  return ['approved', approvedQty < requestedQty ? 'warning' : 'done'];
}

const Service = ({ line, active }) => {
  const { t, local, money, percent } = useText();
  const { requestedQty, approvedQty, usedQty, leftQty, benefit, explanation, expectedShare } = line;
  const [verdict, tone] = verdictOf(line);
  const terms =
    benefit &&
    t(benefit.copayPct ? 'preApprovals.copay' : 'preApprovals.noCopay', {
      percent: percent(benefit.copayPct),
      benefit: local(benefit),
      remaining: money(benefit.remaining, benefit.currency),
    });
  return (
    <Stack gap="sm" style={styles.service}>
      <Stack row wrap justify="space-between" gap="xs">
        <Text variant="strong" style={styles.name}>
          {local(line, 'service')}
        </Text>
        <Pill
          tone={tone}
          label={t(`preApprovals.verdict.${verdict}`, {
            requested: requestedQty,
            approved: approvedQty,
          })}
        />
      </Stack>
      {(usedQty > 0 || approvedQty > 1) && (
        <ProgressTrack
          label={t('preApprovals.usedOf', { used: usedQty, approved: approvedQty })}
          value={active && t('preApprovals.left', { left: leftQty })}
          share={usedQty / approvedQty}
        />
      )}
      {active && verdict !== 'refused' && (
        <Text variant="small">
          {expectedShare > 0 &&
            `${t('preApprovals.lineShare', { amount: money(expectedShare, benefit.currency) })} `}
          {terms ?? t('preApprovals.noBenefit')}
        </Text>
      )}
      {active && line.overLimit > 0 && (
        <Notice
          tone="warning"
          message={t('preApprovals.overLimit', { amount: money(line.overLimit, benefit.currency) })}
        />
      )}
      {explanation && (
        <Notice
          tone={approvedQty ? 'warning' : 'refused'}
          title={local(explanation, 'text')}
          message={local(explanation, 'action')}
        />
      )}
    </Stack>
  );
};

const ServicesCard = ({ lines, active }) => {
  const { t } = useText();
  return (
    <Card title={t('preApprovals.services')} icon="medical-bag">
      {lines.map(line => (
        <Service key={line.service} line={line} active={active} />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  service: { borderTopWidth: 1, borderTopColor: colors.border, paddingTop: space.md },
  name: { flexShrink: 1 },
});

export default ServicesCard;
