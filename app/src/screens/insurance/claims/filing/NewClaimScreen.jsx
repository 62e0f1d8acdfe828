import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { switchMember } from '../../../../api/session';
import Screen from '../../../../components/common/Screen';
import Skeleton from '../../../../components/common/Skeleton';
import { useFamily } from '../../../../hooks/useFamily';
import { useText } from '../../../../hooks/useText';
import { openLink } from '../../../../navigation/links';
import { useBankAccount } from '../../bank/useBankAccount';
import { useOpenedDraft } from '../useDraftForm';
import ClaimForm from './ClaimForm';

const Filing = ({ params: { draft: key, replaces, preApprovalId = '', providerName = '' } }) => {
  const { t } = useText();
  const { member, members, insurer } = useFamily();
  const navigation = useNavigation();
  const [discarded, setDiscarded] = useState(0);
  const patient = member.readOnly ? members[0] : member;
  const opened = useOpenedDraft(
    ({ key: found, values }) =>
      key
        ? found === key
        : values.memberId === patient.id &&
          (!preApprovalId || values.preApprovalId === preApprovalId),
    replaces,
  );
  if (opened.data === undefined) {
    return (
      <Screen title={t('filing.title')} query={opened}>
        {() => null}
      </Screen>
    );
  }
  const draft = discarded ? null : opened.data;
  const start = () => ({
    id: uuid(),
    memberId: patient.id,
    benefitId: '',
    serviceDate: '',
    providerName,
    amount: '',
    currency: insurer.currency,
    preApprovalId,
    receipts: [],
    ...draft?.values,
  });

  /** A claim that is still queued has no screen of its own; its list shows it. */
  function onFiled(id, memberId) {
    switchMember(memberId);
    if (id) openLink(`rafiq://claims/${id}`, { replace: true });
    else navigation.popTo('Claims');
  }

  return (
    <ClaimForm
      key={discarded}
      onFiled={onFiled}
      start={start}
      draft={draft}
      onDiscarded={() => setDiscarded(discarded + 1)}
    />
  );
};

/** A claim cannot be paid without bank details, so the member is sent there first and then back. */
const NewClaimScreen = ({ route: { params = {} } }) => {
  const { t } = useText();
  const focused = useIsFocused();
  const { query, canBePaid } = useBankAccount();
  const [admitted, setAdmitted] = useState(false);
  // With no answer and no copy, as when offline, the server has the last word.
  if (!admitted && (canBePaid || (query.isError && query.data === undefined))) setAdmitted(true);
  const blocked = focused && !admitted && query.data !== undefined && !query.isFetching;

  useEffect(() => {
    if (!blocked) return;
    const next = `rafiq://claims/new?${new URLSearchParams(params)}`;
    openLink('rafiq://bank', { next, replace: true });
  }, [blocked, params]);

  if (admitted) return <Filing key={JSON.stringify(params)} params={params} />;
  return (
    <Screen title={t('filing.title')}>
      <Skeleton />
    </Screen>
  );
};

export default NewClaimScreen;
