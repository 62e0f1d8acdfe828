import { useUnsent } from '../../../../api/writes';
import Row from '../../../../components/common/Row';
import { useText } from '../../../../hooks/useText';
import { openLink } from '../../../../navigation/links';

/** On Home: a claim that waits for the member, or the invitation to file a first one. */
const HomePrompt = ({ member, home: { claims } }) => {
  const { t } = useText();
  const queued = useUnsent('claim').some(({ body }) => body.memberId === member.id);
  if (claims.waitingForMember) {
    return (
      <Row
        icon="file-question-outline"
        tone="waiting"
        title={t('claims.waitingForYou', { count: claims.waitingForMember })}
        subtitle={t('claims.waitingHint')}
        onPress={() => openLink(`rafiq://claims/${claims.longestWaiting}`)}
      />
    );
  }
  if (claims.any || queued) return null;
  return (
    <Row
      icon="receipt-text-plus-outline"
      title={t(member.readOnly ? 'claims.none' : 'claims.noneFile')}
      subtitle={t(member.readOnly ? 'claims.noneReadOnly' : 'claims.noneHint')}
      onPress={member.readOnly ? undefined : () => openLink('rafiq://claims/new')}
    />
  );
};

export default HomePrompt;
