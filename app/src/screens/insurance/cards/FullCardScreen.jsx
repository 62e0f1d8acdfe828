import { useApi } from '../../../api/queries';
import Card from '../../../components/common/Card';
import Empty from '../../../components/common/Empty';
import QrCode from '../../../components/common/QrCode';
import Screen from '../../../components/common/Screen';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useBrightScreen } from '../../../hooks/useBrightScreen';
import { useText } from '../../../hooks/useText';
import InsuranceCard from './InsuranceCard';

const FullCardScreen = ({ route }) => {
  const { t } = useText();
  const query = useApi('/cards');
  useBrightScreen();
  return (
    <Screen title={t('cards.atDesk')} query={query}>
      {({ items }) => {
        const card = items.find(({ memberId }) => memberId === route.params.id);
        if (!card) return <Empty icon="card-off-outline" title={t('cards.none')} />;
        return (
          <>
            <InsuranceCard card={card} />
            <Card>
              <Stack align="center" gap="xs">
                <QrCode value={card.cardNo} label={t('cards.code')} size={240} />
                <Text variant="small" center>
                  {t('cards.bright')}
                </Text>
              </Stack>
            </Card>
          </>
        );
      }}
    </Screen>
  );
};

export default FullCardScreen;
