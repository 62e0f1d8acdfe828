import Button from '../../../components/common/Button';
import Notice from '../../../components/common/Notice';
import Stack from '../../../components/common/Stack';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import InsuranceCard from './InsuranceCard';

const HomeCard = ({ home: { card } }) => {
  const { t } = useText();
  if (!card) return <Notice title={t('cards.none')} message={t('cards.noneHint')} />;
  return (
    <InsuranceCard card={card} brief>
      <Stack row wrap gap="sm">
        <Button
          kind="light"
          small
          grow
          icon="plus"
          title={t('cards.newClaim')}
          onPress={() => openLink('rafiq://claims/new')}
        />
        <Button
          kind="ghost"
          small
          grow
          icon="card-account-details-outline"
          title={t('cards.title')}
          onPress={() => openLink('rafiq://cards')}
        />
      </Stack>
    </InsuranceCard>
  );
};

export default HomeCard;
