import { leftToRight } from '@rafiq/rules/common/input';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Pill from '../../../../components/common/Pill';
import Row from '../../../../components/common/Row';
import Stack from '../../../../components/common/Stack';
import Text from '../../../../components/common/Text';
import { useText } from '../../../../hooks/useText';
import { openLink } from '../../../../navigation/links';
import { space } from '../../../../styles/tokens';
import { LOOKS } from '../look';

const ICONS = { cash: 'receipt-text-outline', provider: 'hospital-building' };

export const DraftRow = ({ draft: { key, values, savedAt } }) => {
  const { t, ago } = useText();
  return (
    <Row
      {...LOOKS.draft}
      title={values.providerName || t('filing.title')}
      subtitle={t('claims.draftSaved', { when: ago(savedAt) })}
      trailing={<Pill tone="neutral" label={t('claimStatus.draft')} />}
      onPress={() => openLink(`rafiq://claims/new?draft=${key}`)}
    />
  );
};

const ClaimRow = ({ claim }) => {
  const { t, date, money } = useText();
  const { id, memberId, status, approvedAmount, dueDate, overdue } = claim;
  const { tone } = LOOKS[status];
  const billed = money(claim.amount, claim.currency);
  return (
    <Row
      icon={ICONS[claim.type]}
      tone={tone}
      title={claim.providerName}
      onPress={() => openLink(`rafiq://claims/${id}?memberId=${memberId}`)}
      trailing={false}
    >
      <Stack row wrap gap={0} style={styles.facts}>
        <Text variant="small">{date(claim.serviceDate, 'shortDate')}</Text>
        <Text variant="small" color="muted">
          {leftToRight(claim.reference)}
        </Text>
      </Stack>
      <Stack row wrap justify="space-between" gap="xs" style={styles.standing}>
        <Pill tone={tone} label={t(`claimStatus.${status}`)} />
        <Text variant="row">
          {approvedAmount ? money(approvedAmount, claim.payoutCurrency) : billed}
        </Text>
      </Stack>
      <Stack row wrap justify="flex-end" gap="xs">
        <Stack row wrap gap="xs" style={styles.notes}>
          {claim.appealStatus === 'open' && (
            <Pill tone="underway" label={t('claims.underAppeal')} />
          )}
          {overdue && <Pill tone="refused" label={t('claims.overdue')} />}
          {Boolean(dueDate) && !overdue && (
            <Text variant="small" style={styles.notes}>
              {t('claims.due', { date: date(dueDate, 'dayMonth') })}
            </Text>
          )}
        </Stack>
        {approvedAmount > 0 && <Text variant="small">{t('claims.of', { amount: billed })}</Text>}
      </Stack>
    </Row>
  );
};

const styles = StyleSheet.create({
  facts: { columnGap: space.sm },
  standing: { marginTop: space.xs },
  notes: { flexGrow: 1, flexShrink: 1 },
});

export default memo(ClaimRow);
