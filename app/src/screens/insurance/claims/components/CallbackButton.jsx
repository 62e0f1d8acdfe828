import Button from '../../../../components/common/Button';
import { useText } from '../../../../hooks/useText';
import { openLink } from '../../../../navigation/links';

const CallbackButton = ({ about }) => {
  const { t } = useText();
  return (
    <Button
      kind="tinted"
      icon="phone-incoming-outline"
      title={t('claim.callback')}
      onPress={() => openLink(`rafiq://callbacks/new?${about}`)}
    />
  );
};

export default CallbackButton;
