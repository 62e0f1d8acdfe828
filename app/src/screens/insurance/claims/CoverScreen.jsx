import { isNearlyUsedUp } from '@rafiq/rules/claims/payout';
import { useApi } from '../../../api/queries';
import Card from '../../../components/common/Card';
import Empty from '../../../components/common/Empty';
import Pill from '../../../components/common/Pill';
import ProgressTrack from '../../../components/common/ProgressTrack';
import Screen from '../../../components/common/Screen';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { askForCall } from '../../../components/records/askForCall';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';

const BenefitUse = ({ benefit }) => {
  const { t, money, local } = useText();
  const { limitAmount, used, pending, pendingClaims, remaining, currency } = benefit;
  const amount = value => money(value, currency);
  const low = isNearlyUsedUp(benefit);
  const tone = remaining ? 'warning' : 'refused';
  return (
    <Stack gap={6}>
      <ProgressTrack
        label={local(benefit)}
        value={t('cover.left', { amount: amount(remaining) })}
        share={limitAmount ? used / limitAmount : 1}
        pending={limitAmount ? pending / limitAmount : 0}
        tone={low ? tone : 'primary'}
      />
      <Text variant="small">
        {t('cover.used', { used: amount(used), limit: amount(limitAmount) })}
      </Text>
      {(pendingClaims > 0 || low) && (
        <Stack row wrap gap="xs">
          {pendingClaims > 0 && (
            <Pill
              label={
                pending ? t('cover.pending', { amount: amount(pending) }) : t('cover.inReview')
              }
            />
          )}
          {low && <Pill tone={tone} label={t(remaining ? 'cover.low' : 'cover.usedUp')} />}
        </Stack>
      )}
    </Stack>
  );
};

const CoverScreen = () => {
  const { t, date, local } = useText();
  const { member } = useFamily();
  const query = useApi('/benefits', { memberId: member.id });
  const policies = useApi('/policies', { memberId: member.id }).data?.items;

  function draw({ items }) {
    if (!items.length) {
      return (
        <Empty
          icon="chart-donut"
          title={t('cover.none')}
          hint={t('cover.noneHint')}
          action={askForCall(t, { topic: 'cover' })}
        />
      );
    }
    const period = policies?.find(({ id }) => id === items[0].policyId);
    const categories = [...new Set(items.map(benefit => local(benefit, 'category')))];
    return (
      <>
        {period && (
          <Text color="label">
            {t('cover.period', { from: date(period.startDate), to: date(period.endDate) })}
          </Text>
        )}
        {categories.map(category => (
          <Card key={category} title={category}>
            {items
              .filter(benefit => local(benefit, 'category') === category)
              .map(benefit => (
                <BenefitUse key={benefit.id} benefit={benefit} />
              ))}
          </Card>
        ))}
      </>
    );
  }

  return (
    <Screen title={t('cover.title')} switcher query={query}>
      {draw}
    </Screen>
  );
};

export default CoverScreen;
