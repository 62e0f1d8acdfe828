import { leftToRight } from '@rafiq/rules/common/input';
import { useApi } from '../../../api/queries';
import Row from '../../../components/common/Row';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import { RECORD_PATHS, TOPIC_ICONS } from './looks';

/** What a call is about. With `opens`, it leads to that claim or pre-approval. */
const RecordRow = ({ topic, recordId, recordReference, memberId, opens }) => {
  const { t } = useText();
  const path = recordId && RECORD_PATHS[topic] && `${RECORD_PATHS[topic]}/${recordId}`;
  const { data } = useApi(`/${path}`, {}, { enabled: Boolean(path) && !recordReference });
  const reference = recordReference ?? data?.reference;
  return (
    <Row
      icon={TOPIC_ICONS[topic]}
      title={[t(`callbacks.topic.${topic}`), reference && leftToRight(reference)]
        .filter(Boolean)
        .join(' · ')}
      subtitle={recordId && t('callbacks.carried')}
      onPress={opens && path ? () => openLink(`rafiq://${path}?memberId=${memberId}`) : undefined}
    />
  );
};

export default RecordRow;
