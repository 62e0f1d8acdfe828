import { leftToRight } from '@rafiq/rules/common/input';
import HeroCard from '../../../components/common/HeroCard';
import Icon from '../../../components/common/Icon';
import Pairs from '../../../components/common/Pairs';
import Pill from '../../../components/common/Pill';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { tierName } from '../../../components/records/tierName';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';

export const COVER_TONES = {
  active: 'done',
  upcoming: 'waiting',
  suspended: 'refused',
  expired: 'refused',
};

/** A member's card. `brief` leaves out the policy's details; `children` are its buttons. */
const InsuranceCard = ({ card, brief, children }) => {
  const { t, date, local } = useText();
  const { insurer, today } = useFamily();
  // A copy kept offline must not outlive its cover.
  const status = card.expiresAt < today ? 'expired' : card.status;
  return (
    <HeroCard>
      <Stack row gap="sm">
        <Icon name="shield-check" color="white" />
        <Stack grow>
          <Text variant="caption" color="onPrimary">
            {local(insurer, 'insurerName')}
          </Text>
        </Stack>
        <Pill tone={COVER_TONES[status]} label={t(`cards.status.${status}`)} />
      </Stack>
      <Text variant="title" color="white">
        {local(card, 'fullName')}
      </Text>
      <Pairs
        onDark
        items={[
          { label: t('cards.memberNo'), value: leftToRight(card.memberNo) },
          { label: t('cards.expires'), value: date(card.expiresAt, 'shortDate') },
          !brief && { label: t('cards.policyNo'), value: leftToRight(card.policyNo) },
          !brief && { label: t('cards.class'), value: card.class },
          !brief && { label: t('cards.tier'), value: tierName(t, card.networkTier) },
        ]}
      />
      {children}
    </HeroCard>
  );
};

export default InsuranceCard;
