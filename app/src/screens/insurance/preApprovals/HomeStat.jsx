import StatTile from '../../../components/common/StatTile';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';

const HomeStat = ({ home }) => {
  const { t } = useText();
  return (
    <StatTile
      icon="clipboard-check-outline"
      tone="done"
      value={home.preApprovals.active}
      label={t('preApprovals.activeCount')}
      onPress={() => openLink('rafiq://pre-approvals')}
    />
  );
};

export default HomeStat;
