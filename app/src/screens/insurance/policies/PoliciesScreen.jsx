import Empty from '../../../components/common/Empty';
import Screen from '../../../components/common/Screen';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import PolicyCard from './PolicyCard';
import { usePolicies } from './usePolicies';

const PoliciesScreen = () => {
  const { t } = useText();
  const { query, policies } = usePolicies();
  return (
    <Screen title={t('policies.title')} switcher query={query}>
      {() =>
        policies.length ? (
          policies.map(policy => (
            <PolicyCard
              key={policy.id}
              policy={policy}
              onPress={() => openLink(`rafiq://policies/${policy.id}`)}
            />
          ))
        ) : (
          <Empty icon="shield-outline" title={t('policies.none')} hint={t('policies.noneHint')} />
        )
      }
    </Screen>
  );
};

export default PoliciesScreen;
