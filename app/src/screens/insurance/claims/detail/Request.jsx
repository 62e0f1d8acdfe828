import Text from '../../../../components/common/Text';
import { useText } from '../../../../hooks/useText';
import Checklist from '../components/Checklist';
import Reason from '../components/Reason';

/** What the insurer asked the member for, and by when. */
const Request = ({ request: { documents, reason, closesOn } }) => {
  const { t, date } = useText();
  return (
    <>
      <Reason reason={reason} />
      {documents.length > 0 && <Checklist documents={documents} />}
      <Text variant="small">{t('claim.closesOn', { date: date(closesOn) })}</Text>
    </>
  );
};

export default Request;
