import Pill from '../../../../components/common/Pill';
import Row from '../../../../components/common/Row';
import { useText } from '../../../../hooks/useText';
import { describeProvider, TYPE_ICONS } from '../describe';

const ProviderRow = ({ provider, onPress }) => {
  const text = useText();
  return (
    <Row
      icon={TYPE_ICONS[provider.type]}
      title={text.local(provider)}
      subtitle={describeProvider(provider, text)}
      trailing={provider.tier ? <Pill label={provider.tier} /> : undefined}
      onPress={onPress}
    />
  );
};

export default ProviderRow;
