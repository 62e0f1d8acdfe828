import { isNearlyUsedUp } from '@rafiq/rules/claims/payout';
import { leftToRight } from '@rafiq/rules/common/input';
import Notice from '../../../../components/common/Notice';
import { useText } from '../../../../hooks/useText';
import { openLink } from '../../../../navigation/links';

export const LimitWarning = ({ benefit }) => {
  const { t, money } = useText();
  const { remaining, pending, currency } = benefit;
  if (!isNearlyUsedUp(benefit)) return null;
  const sentences = [
    t('filing.left', { amount: money(remaining, currency) }),
    pending > 0 && t('filing.pending', { amount: money(pending, currency) }),
  ];
  return (
    <Notice
      tone="warning"
      title={t(remaining ? 'cover.low' : 'cover.usedUp')}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
};

export const LookAlikeWarning = ({ claim: { id, reference, matches } }) => {
  const { t } = useText();
  const named = { reference: leftToRight(reference) };
  return (
    <Notice
      tone="warning"
      icon="content-duplicate"
      title={t('filing.lookAlike')}
      message={`${t(`filing.same.${matches}`, named)} ${t('filing.lookAlikeHint')}`}
      action={{
        title: t('filing.openClaim', named),
        onPress: () => openLink(`rafiq://claims/${id}`),
      }}
    />
  );
};
