import { useApi } from '../../../../api/queries';
import Button from '../../../../components/common/Button';
import HeroCard from '../../../../components/common/HeroCard';
import MoneyFigure from '../../../../components/common/MoneyFigure';
import Pairs from '../../../../components/common/Pairs';
import Stack from '../../../../components/common/Stack';
import Text from '../../../../components/common/Text';
import { useFamily } from '../../../../hooks/useFamily';
import { useText } from '../../../../hooks/useText';
import { openLink } from '../../../../navigation/links';
import NewClaimButton from './NewClaimButton';

const shareUsed = ({ used, limitAmount }) => used / (limitAmount || 1);

/** The Insurance tab's wallet: what has been covered, and what is left of the most used benefits. */
const CoverSummary = ({ member }) => {
  const { t, money, local } = useText();
  const { insurer } = useFamily();
  const benefits = useApi('/benefits', { memberId: member.id }).data?.items;
  const currency = benefits?.[0]?.currency ?? insurer.currency;
  const covered = benefits?.reduce(
    (sum, one) => sum + (one.currency === currency ? one.used : 0),
    0,
  );
  const mostUsed = [...(benefits ?? [])].sort((a, b) => shareUsed(b) - shareUsed(a)).slice(0, 2);
  return (
    <HeroCard>
      <Stack gap={0} accessible>
        <Text variant="overline" color="onPrimary">
          {t('cover.covered')}
        </Text>
        <MoneyFigure color="white" amount={covered} currency={currency} />
      </Stack>
      <Pairs
        onDark
        items={mostUsed.map(one => ({
          label: local(one),
          value: t('cover.left', { amount: money(one.remaining, one.currency) }),
        }))}
      />
      <Stack row wrap gap="sm">
        <NewClaimButton small grow kind="light" member={member} />
        <Button
          small
          grow
          kind="ghost"
          title={t('cover.details')}
          onPress={() => openLink('rafiq://cover')}
        />
      </Stack>
    </HeroCard>
  );
};

export default CoverSummary;
