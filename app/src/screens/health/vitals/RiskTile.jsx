import StatTile from '../../../components/common/StatTile';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import { useRecord } from '../shared/useRecord';

const TONES = { low: 'done', moderate: 'waiting', high: 'refused' };

const RiskTile = ({ member }) => {
  const { t } = useText();
  const risk = useRecord(member).twin?.risk;
  return (
    <StatTile
      icon="heart-pulse"
      tone={TONES[risk?.band]}
      value={risk ? t(`twin.risk.bands.${risk.band}`) : '–'}
      label={t('risk.tile')}
      onPress={() => openLink('rafiq://health')}
    />
  );
};

export default RiskTile;
