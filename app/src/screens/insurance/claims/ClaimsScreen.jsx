import { useState } from 'react';
import { useUnsent } from '../../../api/writes';
import Chips from '../../../components/common/Chips';
import ListScreen from '../../../components/common/ListScreen';
import ReadOnlyNotice from '../../../components/common/ReadOnlyNotice';
import Segmented from '../../../components/common/Segmented';
import UnsentCard from '../../../components/common/UnsentCard';
import SearchField from '../../../components/form/SearchField';
import { useFamily } from '../../../hooks/useFamily';
import { useSettled } from '../../../hooks/useSettled';
import { useText } from '../../../hooks/useText';
import ClaimRow, { DraftRow } from './components/ClaimRow';
import NewClaimButton from './components/NewClaimButton';
import { useDrafts } from './drafts';
import { STATUS_GROUPS, useClaims } from './useClaims';

const ALL = 'all';

const UnsentClaim = ({ write }) => {
  const { t, date, money } = useText();
  const { providerName, amount, currency, serviceDate } = write.body;
  const files = t('claims.files', { count: write.files.receipts.length });
  const subtitle = [money(amount, currency), date(serviceDate, 'shortDate'), files].join(' · ');
  return <UnsentCard write={write} title={providerName} subtitle={subtitle} />;
};

const ClaimsScreen = () => {
  const { t } = useText();
  const { member } = useFamily();
  const [type, setType] = useState(ALL);
  const [group, setGroup] = useState(ALL);
  const [search, setSearch] = useState('');
  const { query, items, filtering, any } = useClaims(member.id, {
    type: type === ALL ? undefined : type,
    group,
    search: useSettled(search),
  });
  const drafts = useDrafts().filter(({ values }) => values.memberId === member.id);
  const unsent = useUnsent('claim').filter(
    ({ body }) => body.memberId === member.id && !items?.some(({ id }) => id === body.id),
  );
  const optionsOf = (values, key) => [
    { value: ALL, label: t('common.all') },
    ...values.map(value => ({ value, label: t(`claims.${key}.${value}`) })),
  ];

  const header = (
    <>
      <ReadOnlyNotice member={member} />
      {(any || filtering) && (
        <>
          <Segmented
            label={t('claims.byType')}
            options={optionsOf(['cash', 'provider'], 'type')}
            value={type}
            onChange={setType}
          />
          <SearchField label={t('claims.search')} value={search} onChange={setSearch} />
          <Chips
            label={t('claims.byStatus')}
            options={optionsOf(Object.keys(STATUS_GROUPS), 'group')}
            value={group}
            onChange={setGroup}
          />
        </>
      )}
      {unsent.map(write => (
        <UnsentClaim key={write.id} write={write} />
      ))}
      {drafts.map(draft => (
        <DraftRow key={draft.key} draft={draft} />
      ))}
    </>
  );
  const nothingYet = !unsent.length &&
    !drafts.length && {
      icon: 'receipt-text-outline',
      title: t(member.readOnly ? 'claims.none' : 'claims.noneFile'),
      hint: t(member.readOnly ? 'claims.noneReadOnly' : 'claims.noneHint'),
    };

  return (
    <ListScreen
      title={t('claims.title')}
      switcher
      query={query}
      items={items}
      header={header}
      renderItem={claim => <ClaimRow claim={claim} />}
      empty={
        filtering
          ? { icon: 'magnify', title: t('common.noMatch'), hint: t('claims.noMatchHint') }
          : nothingYet
      }
      footer={!member.readOnly && <NewClaimButton member={member} />}
    />
  );
};

export default ClaimsScreen;
