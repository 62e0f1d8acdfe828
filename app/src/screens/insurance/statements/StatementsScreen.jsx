import { useApiList } from '../../../api/queries';
import ListScreen from '../../../components/common/ListScreen';
import Row from '../../../components/common/Row';
import Text from '../../../components/common/Text';
import { useText } from '../../../hooks/useText';
import { openDocument } from '../../../navigation/openDocument';

const StatementRow = ({ statement: { month, fileUrl, claimCount, paid } }) => {
  const { t, date, money } = useText();
  const title = date(month, 'month');
  const amounts = paid
    .filter(({ amount }) => amount)
    .map(({ amount, currency }) => (
      <Text key={currency} variant="strong" color={amount > 0 ? 'done' : 'refused'}>
        {t(amount > 0 ? 'statements.paid' : 'statements.returned', {
          amount: money(Math.abs(amount), currency),
        })}
      </Text>
    ));
  return (
    <Row
      icon="file-document-outline"
      title={title}
      subtitle={
        claimCount ? t('statements.claims', { count: claimCount }) : t('statements.transfersOnly')
      }

      onPress={() => openDocument({ title, path: fileUrl, fileName: `statement-${month}.pdf` })}
    >
      {amounts}
    </Row>
  );
};

const StatementsScreen = () => {
  const { t } = useText();
  return (
    <ListScreen
      title={t('statements.title')}
      query={useApiList('/statements')}
      renderItem={statement => <StatementRow statement={statement} />}
      empty={{
        icon: 'file-document-multiple-outline',
        title: t('statements.none'),
        hint: t('statements.noneHint'),
      }}
    />
  );
};

export default StatementsScreen;
