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
  const figures = (
    <Stack gap={2} align="flex-end" style={styles.figures}>
      <Text variant="row">
        {approvedAmount ? money(approvedAmount, claim.payoutCurrency) : billed}
      </Text>
      {approvedAmount > 0 && <Text variant="small">{t('claims.of', { amount: billed })}</Text>}
    </Stack>
  );
  return (
    <Row
      icon={ICONS[claim.type]}
      tone={tone}
      title={claim.providerName}
      trailing={figures}
      onPress={() => openLink(`rafiq://claims/${id}?memberId=${memberId}`)}
    >
      <Stack row wrap gap={0} style={styles.facts}>
        <Text variant="small">{date(claim.serviceDate, 'shortDate')}</Text>
        <Text variant="small">{claim.reference}</Text>
      </Stack>
      <Stack row wrap gap="xs" style={styles.pills}>
        <Pill tone={tone} label={t(`claimStatus.${status}`)} />
        {claim.appealStatus === 'open' && <Pill tone="underway" label={t('claims.underAppeal')} />}
        {overdue && <Pill tone="refused" label={t('claims.overdue')} />}
        {Boolean(dueDate) && !overdue && (
          <Text variant="small">{t('claims.due', { date: date(dueDate, 'dayMonth') })}</Text>
        )}
      </Stack>
    </Row>
  );
};

const styles = StyleSheet.create({
  figures: { maxWidth: '42%', alignSelf: 'flex-start' },
  facts: { columnGap: space.sm },
  pills: { marginTop: 2 },
});

export default memo(ClaimRow);
