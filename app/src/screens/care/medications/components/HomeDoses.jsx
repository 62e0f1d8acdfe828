import Button from '../../../../components/common/Button';
import { useText } from '../../../../hooks/useText';
import { openLink } from '../../../../navigation/links';
import TodaysDoses from './TodaysDoses';

const HomeDoses = ({ member }) => {
  const { t } = useText();
  return (
    <TodaysDoses member={member}>
      <Button
        small
        kind="tinted"
        title={t('medications.open')}
        onPress={() => openLink('rafiq://medications')}
      />
    </TodaysDoses>
  );
};

export default HomeDoses;
