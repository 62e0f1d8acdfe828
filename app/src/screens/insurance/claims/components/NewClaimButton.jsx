import Button from '../../../../components/common/Button';
import { useText } from '../../../../hooks/useText';
import { openLink } from '../../../../navigation/links';

const NewClaimButton = ({ member, ...button }) => {
  const { t } = useText();
  if (member.readOnly) return null;
  return (
    <Button
      {...button}
      icon="plus"
      title={t('filing.title')}
      onPress={() => openLink('rafiq://claims/new')}
    />
  );
};

export default NewClaimButton;
