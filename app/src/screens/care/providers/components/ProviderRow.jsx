import Pill from '../../../../components/common/Pill';
import Row from '../../../../components/common/Row';
import { tierName } from '../../../../components/records/tierName';
import { useText } from '../../../../hooks/useText';
import { describeProvider, TYPE_ICONS } from '../describe';

const ProviderRow = ({ provider, onPress }) => {
  const text = useText();
  return (
    <Row
      icon={TYPE_ICONS[provider.type]}
      title={text.local(provider)}
      subtitle={describeProvider(provider, text)}
      onPress={onPress}
    >
      {Boolean(provider.tier) && <Pill label={tierName(text.t, provider.tier)} />}
    </Row>
  );
};

export default ProviderRow;
