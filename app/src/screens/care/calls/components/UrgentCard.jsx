import Button from '../../../../components/common/Button';
import HeroCard from '../../../../components/common/HeroCard';
import Stack from '../../../../components/common/Stack';
import Text from '../../../../components/common/Text';
import { useText } from '../../../../hooks/useText';
import { openLink } from '../../../../navigation/links';

const UrgentCard = () => {
  const { t } = useText();
  return (
    <HeroCard gradient="booking">
      <Stack gap="xs">
        <Text variant="title" color="white">
          {t('urgent.ask')}
        </Text>
        <Text color="white">{t('urgent.hint')}</Text>
      </Stack>
      <Button
        kind="light"
        icon="video-outline"
        title={t('urgent.title')}
        onPress={() => openLink('rafiq://urgent')}
      />
    </HeroCard>
  );
};

export default UrgentCard;
