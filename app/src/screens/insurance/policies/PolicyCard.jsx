import { leftToRight } from '@rafiq/rules/common/input';
import Card from '../../../components/common/Card';
import Pairs from '../../../components/common/Pairs';
import Pill from '../../../components/common/Pill';
import { tierName } from '../../../components/records/tierName';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { COVER_TONES } from '../cards/InsuranceCard';

const PolicyCard = ({ policy, onPress }) => {
  const { t, date, local, list } = useText();
  const { members } = useFamily();
  const tone = policy.status === 'expired' ? 'neutral' : COVER_TONES[policy.status];
  const [start, end] = [policy.startDate, policy.endDate].map(day => date(day, 'shortDate'));
  const covered = members
    .filter(({ id }) => policy.memberIds.includes(id))
    .map(member => local(member, 'fullName'));
  return (
    <Card
      strip={tone}
      title={t('policies.number', { number: leftToRight(policy.policyNo) })}
      trailing={<Pill tone={tone} label={t(`cards.status.${policy.status}`)} />}
      onPress={onPress}
    >
      <Pairs
        items={[
          { label: t('policies.period'), value: t('policies.dates', { start, end }), wide: true },
          { label: t('cards.class'), value: policy.class },
          { label: t('cards.tier'), value: tierName(t, policy.networkTier) },
          { label: t('policies.covered'), value: list(covered), wide: true },
        ]}
      />
    </Card>
  );
};

export default PolicyCard;
