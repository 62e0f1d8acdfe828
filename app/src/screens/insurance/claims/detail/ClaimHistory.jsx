import { describeDocument } from '@rafiq/rules/reasons/documents';
import { explainReason } from '@rafiq/rules/reasons/explain';
import History from '../../../../components/records/History';
import { useText } from '../../../../hooks/useText';
import { LOOKS } from '../look';

const ClaimHistory = ({ timeline }) => {
  const { t, money, local, list } = useText();
  const detailOf = ({ amount, currency, documents, files, note, reason }) =>
    [
      amount && money(amount, currency),
      reason && local(explainReason(reason), 'text'),
      documents && list(documents.map(code => local(describeDocument(code)))),
      files && t('claims.files', { count: files }),
      note,
    ]
      .filter(Boolean)
      .join('\n');
  const describe = step => ({ title: t(`claim.event.${step.event}`), detail: detailOf(step) });
  return <History timeline={timeline} looks={LOOKS} describe={describe} />;
};

export default ClaimHistory;
