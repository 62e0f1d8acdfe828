import { leftToRight } from '@rafiq/rules/common/input';
import Pairs from '../../../components/common/Pairs';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';

/** Whom and where a pre-approval is for, and its validity. */
const Facts = ({ preApproval }) => {
  const { t, local, date } = useText();
  const member = useFamily().memberOf(preApproval.memberId);
  const { validFrom, validTo } = preApproval;
  return (
    <Pairs
      items={[
        { label: t('preApprovals.patient'), value: local(member, 'fullName') },
        { label: t('preApprovals.memberNo'), value: leftToRight(member.memberNo) },
        {
          label: t('preApprovals.provider'),
          value: local(preApproval, 'providerName'),
          wide: true,
        },
        { label: t('preApprovals.validFrom'), value: validFrom && date(validFrom) },
        { label: t('preApprovals.validTo'), value: validTo && date(validTo) },
      ]}
    />
  );
};

export default Facts;
