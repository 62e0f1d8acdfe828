import StatTile from '../../../components/common/StatTile';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import { useRecord } from '../shared/useRecord';
import { bandName, bandOf } from '../shared/vitals';

const TONES = { low: 'done', moderate: 'waiting', high: 'refused' };

const RiskTile = ({ member }) => {
  const { t } = useText();
  const { twin } = useRecord(member);
  const band = twin ? bandOf(twin) : 'unknown';
  return (
    <StatTile
      icon="heart-pulse"
      tone={TONES[band]}
      value={bandName(band, t)}
      label={t('risk.tile')}
      onPress={() => openLink('rafiq://health')}
    />
  );
};

export default RiskTile;
