import { useState } from 'react';
import { useApi } from '../../../api/queries';
import Card from '../../../components/common/Card';
import Empty from '../../../components/common/Empty';
import Loaded from '../../../components/common/Loaded';
import Notice from '../../../components/common/Notice';
import Screen from '../../../components/common/Screen';
import Segmented from '../../../components/common/Segmented';
import Timeline from '../../../components/common/Timeline';
import { askForCall } from '../../../components/records/askForCall';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import BenefitTable from './BenefitTable';
import PolicyCard from './PolicyCard';
import { usePolicies } from './usePolicies';

const MARKS = {
  joined: { icon: 'account-plus', tone: 'done' },
  renewed: { icon: 'autorenew', tone: 'done' },
  extended: { icon: 'calendar-plus', tone: 'done' },
  resumed: { icon: 'play', tone: 'done' },
  shortened: { icon: 'calendar-minus', tone: 'waiting' },
  suspended: { icon: 'pause', tone: 'refused' },
  class: { icon: 'swap-vertical' },
  networkTier: { icon: 'hospital-building' },
};

const Benefits = ({ id }) => (
  <Loaded query={useApi(`/policies/${id}/benefits`)}>
    {({ items }) => <BenefitTable benefits={items} />}
  </Loaded>
);

const History = ({ id }) => {
  const { t, date, local, list } = useText();
  const { members } = useFamily();
  function whom({ memberIds }) {
    const named = members.filter(member => memberIds.includes(member.id));
    return named.length > 1 && named.length === members.length
      ? t('policies.wholeFamily')
      : list(named.map(member => local(member, 'fullName')));
  }
  const stepOf = entry => ({
    ...MARKS[entry.kind],
    title: local(entry, 'change'),
    detail: `${date(entry.date)} · ${whom(entry)}`,
  });
  return (
    <Loaded query={useApi(`/policies/${id}/history`)}>
      {({ items }) => (
        <Card>
          <Timeline steps={items.map(stepOf)} />
        </Card>
      )}
    </Loaded>
  );
};

const PolicyScreen = ({ route: { params } }) => {
  const { t, local } = useText();
  const { member } = useFamily();
  const { query, policies } = usePolicies();
  const [view, setView] = useState('benefits');
  const policy = policies?.find(({ id }) => id === params.id);
  const views = [
    { value: 'benefits', label: t('benefitTable.title') },
    { value: 'history', label: t('policies.history') },
  ];
  return (
    <Screen title={t('policies.one')} subtitle={local(member, 'fullName')} query={query}>
      {() =>
        policy ? (
          <>
            <PolicyCard policy={policy} />
            {policy.status === 'suspended' && (
              <Notice
                tone="warning"
                message={t('policies.suspended')}
                action={askForCall(t, { topic: 'cover' })}
              />
            )}
            <Segmented label={t('policies.one')} options={views} value={view} onChange={setView} />
            {view === 'benefits' ? <Benefits id={policy.id} /> : <History id={policy.id} />}
          </>
        ) : (
          <Empty icon="shield-off-outline" title={t('policies.missing')} />
        )
      }
    </Screen>
  );
};

export default PolicyScreen;
