import { describeDocument } from '@rafiq/rules/reasons/documents';
import Card from '../../../../components/common/Card';
import Timeline from '../../../../components/common/Timeline';
import { useText } from '../../../../hooks/useText';
import { LOOKS } from '../look';

const History = ({ timeline }) => {
  const { t, money, local } = useText();
  function detailOf({ amount, currency, documents, files, note }) {
    if (amount) return money(amount, currency);
    if (files) return [t('claims.files', { count: files }), note].filter(Boolean).join('\n');
    return documents?.map(code => local(describeDocument(code))).join(t('filing.comma'));
  }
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
