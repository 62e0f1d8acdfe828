import { describeDocument } from '@rafiq/rules/reasons/documents';
import { explainReason } from '@rafiq/rules/reasons/explain';
import Card from '../../../../components/common/Card';
import Timeline from '../../../../components/common/Timeline';
import { useText } from '../../../../hooks/useText';
import { LOOKS } from '../look';

const History = ({ timeline }) => {
  const { t, money, local } = useText();
  const detailOf = ({ amount, currency, documents, files, note, reason }) =>
    [
      amount && money(amount, currency),
      reason && local(explainReason(reason), 'text'),
      documents?.map(code => local(describeDocument(code))).join(t('filing.comma')),
      files && t('claims.files', { count: files }),
      note,
    ]
      .filter(Boolean)
      .join('\n');
  const steps = timeline.map(step => ({
    ...LOOKS[step.event],
    title: t(`claim.event.${step.event}`),
    detail: detailOf(step),
    at: step.at,
  }));
  return (
    <Card title={t('claim.history')} icon="history">
      <Timeline steps={steps} />
    </Card>
  );
};

export default History;
