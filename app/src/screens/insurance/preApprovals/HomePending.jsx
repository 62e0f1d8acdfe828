import Row from '../../../components/common/Row';
import { useText } from '../../../hooks/useText';
import { openPreApproval } from './links';
import { useStanding } from './useStanding';

const PendingRow = ({ preApproval }) => {
  const { t, local } = useText();
  const { tone, icon, line } = useStanding(preApproval);
  return (
    <Row
      icon={icon}
      tone={tone}
      title={t('preApprovals.at', { provider: local(preApproval, 'providerName') })}
      subtitle={line}
      onPress={() => openPreApproval(preApproval)}
    />
  );
};

/** Someone who waits for an answer is often in the clinic, so Home shows when it is due. */
const HomePending = ({ home }) =>
  home.preApprovals.pending.map(one => <PendingRow key={one.id} preApproval={one} />);

export default HomePending;
