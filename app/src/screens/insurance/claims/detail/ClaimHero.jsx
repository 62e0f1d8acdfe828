import { leftToRight } from '@rafiq/rules/common/input';
import { StyleSheet, View } from 'react-native';
import HeroCard from '../../../../components/common/HeroCard';
import MoneyFigure from '../../../../components/common/MoneyFigure';
import Pill from '../../../../components/common/Pill';
import Stack from '../../../../components/common/Stack';
import Text from '../../../../components/common/Text';
import { useText } from '../../../../hooks/useText';
import { colors, radius } from '../../../../styles/tokens';
import { LOOKS } from '../look';

const STAGES = ['filed', 'review', 'decision', 'payment'];
const REACHED = { submitted: 1, in_review: 2, info_needed: 2, paid: 4 };

function captionOf({ type, status, approvedAmount }) {
  if (!approvedAmount) return 'payout.claimed';
  return status === 'paid' ? `claim.paid.${type}` : `payout.payable.${type}`;
}

const ClaimHero = ({ claim }) => {
  const { t, money, date } = useText();
  const { status, approvedAmount, payoutCurrency } = claim;
  const reached = REACHED[status] ?? 3;
  const stages = approvedAmount === 0 ? STAGES.slice(0, 3) : STAGES;
  return (
    <HeroCard>
      <Stack row wrap justify="space-between" gap="xs">
        <Text variant="label" color="onPrimary" selectable>
          {leftToRight(claim.reference)}
        </Text>
        <Pill {...LOOKS[status]} label={t(`claimStatus.${status}`)} />
      </Stack>
      <Stack gap={0} accessible>
        <Text variant="overline" color="onPrimary">
          {t(captionOf(claim))}
        </Text>
        <MoneyFigure
          color="white"
          amount={approvedAmount || claim.amount}
          currency={approvedAmount ? payoutCurrency : claim.currency}
        />
        {claim.type === 'provider' && claim.breakdown && (
          <Text variant="row" color="white">
            {`${t('payout.memberShare')}: ${money(claim.memberShare, payoutCurrency)}`}
          </Text>
        )}
        <Text variant="strong" color="white">
          {claim.providerName}
        </Text>
        <Text variant="small" color="onPrimary">
          {date(claim.serviceDate)}
        </Text>
      </Stack>
      <Stack row gap={6} align="flex-start" aria-hidden>
        {stages.map((stage, index) => (
          <Stack key={stage} grow gap="xs">
            <View style={[styles.stage, index < reached && styles.reached]} />
            <Text
              variant="caption"
              color={index < reached ? 'white' : 'onPrimary'}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {t(`claim.stage.${stage}`)}
            </Text>
          </Stack>
        ))}
      </Stack>
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  stage: { height: 5, borderRadius: radius.pill, backgroundColor: colors.ghost },
  reached: { backgroundColor: colors.white },
});

export default ClaimHero;
