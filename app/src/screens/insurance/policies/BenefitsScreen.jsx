import { useApi } from '../../../api/queries';
import Notice from '../../../components/common/Notice';
import Screen from '../../../components/common/Screen';
import { askForCall } from '../../../components/records/askForCall';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import BenefitTable from './BenefitTable';
import { usePolicies } from './usePolicies';

const BenefitsScreen = () => {
  const { t } = useText();
  const { member } = useFamily();
  const { policies } = usePolicies();
  const query = useApi('/benefits', { memberId: member.id });
  const lapsed = policies?.every(({ status }) => status !== 'active');
  return (
    <Screen title={t('benefitTable.title')} switcher query={query}>
      {({ items }) => (
        <>
          {lapsed && items.length > 0 && (
            <Notice
              tone="warning"
              message={t('benefitTable.ended')}
              action={askForCall(t, { topic: 'cover' })}
            />
          )}
          <BenefitTable benefits={items} />
        </>
      )}
    </Screen>
  );
};

export default BenefitsScreen;
