import { useWrites } from '../../api/writes';
import Empty from '../../components/common/Empty';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import UnsentCard from '../../components/common/UnsentCard';
import { useText } from '../../hooks/useText';

const UnsentScreen = () => {
  const { t } = useText();
  const writes = useWrites(state => state.writes);
  return (
    <Screen title={t('unsent.title')}>
      {writes.length ? (
        <Text color="label">{t('unsent.savedHint')}</Text>
      ) : (
        <Empty icon="cloud-check-outline" tone="done" title={t('unsent.none')} />
      )}
      {writes.map(write => (
        <UnsentCard key={write.id} write={write} />
      ))}
    </Screen>
  );
};

export default UnsentScreen;
