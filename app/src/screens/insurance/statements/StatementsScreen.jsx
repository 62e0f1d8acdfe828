import { useApiList } from '../../../api/queries';
import ListScreen from '../../../components/common/ListScreen';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useText } from '../../../hooks/useText';
import { openDocument } from '../../../navigation/openDocument';

const StatementRow = ({ statement: { month, fileUrl, claimCount, paid } }) => {
  const { t, date, money } = useText();
  const title = date(month, 'month');
  const amounts = paid
    .filter(({ amount }) => amount)
    .map(({ amount, currency }) => (
      <Stack key={currency} gap={0} align="flex-end">
        <Text variant="strong" color={amount > 0 ? 'done' : 'refused'}>
          {money(Math.abs(amount), currency)}
        </Text>
        <Text variant="caption">{t(amount > 0 ? 'statements.paid' : 'statements.returned')}</Text>
      </Stack>
    ));
  return (
    <Row
      icon="file-document-outline"
      title={title}
      subtitle={
        claimCount ? t('statements.claims', { count: claimCount }) : t('statements.transfersOnly')
      }
      trailing={amounts.length ? <Stack gap="xs">{amounts}</Stack> : undefined}
      onPress={() => openDocument({ title, path: fileUrl, fileName: `statement-${month}.pdf` })}
    />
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
