import { useApi } from '../../../api/queries';
import Button from '../../../components/common/Button';
import Empty from '../../../components/common/Empty';
import Screen from '../../../components/common/Screen';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import InsuranceCard from './InsuranceCard';

const CardsScreen = () => {
  const { t, local } = useText();
  const { member } = useFamily();
  const query = useApi('/cards');
  const activeFirst = (a, b) => (b.memberId === member.id) - (a.memberId === member.id);
  return (
    <Screen title={t('cards.title')} query={query}>
      {({ items }) =>
        items.length ? (
          [...items].sort(activeFirst).map(card => (
            <InsuranceCard key={card.memberId} card={card}>
              <Button
                kind="ghost"
                small
                icon="fullscreen"
                title={t('cards.fullScreen')}
                label={`${t('cards.fullScreen')}: ${local(card, 'fullName')}`}
                onPress={() => openLink(`rafiq://cards/${card.memberId}`)}
              />
            </InsuranceCard>
          ))
        ) : (
          <Empty icon="card-off-outline" title={t('cards.none')} hint={t('cards.noneHint')} />
        )
      }
    </Screen>
  );
};

export default CardsScreen;
