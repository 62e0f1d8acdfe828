import StatTile from '../../../../components/common/StatTile';
import { useText } from '../../../../hooks/useText';
import { openLink } from '../../../../navigation/links';

const OpenClaimsTile = ({ home: { claims } }) => {
  const { t } = useText();
  return (
    <StatTile
      icon="receipt-text-outline"
      tone={claims.waitingForMember ? 'waiting' : 'primary'}
      value={claims.open}
      label={t('claims.open')}
      onPress={() => openLink('rafiq://claims')}
    />
  );
};

export default OpenClaimsTile;
