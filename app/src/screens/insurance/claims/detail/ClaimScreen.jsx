import { describeRate } from '@rafiq/rules/claims/explanation';
import { leftToRight } from '@rafiq/rules/common/input';
import { useWrites } from '../../../../api/writes';
import Button from '../../../../components/common/Button';
import Card from '../../../../components/common/Card';
import Pairs from '../../../../components/common/Pairs';
import ReadOnlyNotice from '../../../../components/common/ReadOnlyNotice';
import Row from '../../../../components/common/Row';
import Screen from '../../../../components/common/Screen';
import UnsentCard from '../../../../components/common/UnsentCard';
import { askForCall } from '../../../../components/records/askForCall';
import { useFamily } from '../../../../hooks/useFamily';
import { useText } from '../../../../hooks/useText';
import { openLink } from '../../../../navigation/links';
import { openDocument } from '../../../../navigation/openDocument';
import Breakdown from '../components/Breakdown';
import Thumbnails from '../components/Thumbnails';
import { useClaim } from '../useClaims';
import ClaimHero from './ClaimHero';
import ClaimHistory from './ClaimHistory';
import NextStep from './NextStep';
import Payment from './Payment';
import Recourse from './Recourse';

const Explanation = ({ claim }) => {
  const { t } = useText();
  const document = {
    title: t('payout.title'),
    path: `/claims/${claim.id}/explanation`,
    fileName: `${claim.reference}.pdf`,
  };
  return (
    <Card title={t('payout.title')} icon="calculator-variant-outline">
      <Breakdown claim={claim} />
      <Button
        small
        kind="tinted"
        icon="file-pdf-box"
        title={t('claim.pdf')}
        onPress={() => openDocument(document)}
      />
    </Card>
  );
};

const Facts = ({ claim }) => {
  const { t, money, local } = useText();
  const { benefit, currency, preApproval, receipts } = claim;
  return (
    <Card title={t(`claim.type.${claim.type}`)} icon="receipt-text-outline">
      <Pairs
        items={[
          { label: t('claimField.patient'), value: local(claim.patient, 'fullName') },
          { label: t('claimField.billed'), value: money(claim.amount, currency) },
          { label: t('claimField.benefit'), value: benefit && local(benefit) },
          {
            label: t('claimField.rate'),
            value: describeRate(claim),
          },
        ]}
      />
      {preApproval && (
        <Row
          icon="clipboard-check-outline"
          title={t('claim.preApproval')}
          subtitle={leftToRight(preApproval.reference)}
          onPress={() => openLink(`rafiq://pre-approvals/${preApproval.id}`)}
        />
      )}
      {receipts.length > 0 && <Thumbnails receipts={receipts} />}
    </Card>
  );
};

const Claim = ({ claim }) => {
  const { t } = useText();
  const { memberOf } = useFamily();
  const patient = memberOf(claim.memberId);
  const unsent = useWrites(({ writes }) => writes).filter(({ path }) =>
    path.startsWith(`/claims/${claim.id}/`),
  );
  const canAct = !patient?.readOnly && !unsent.length;
  return (
    <>
      <ClaimHero claim={claim} />
      {unsent.map(write => (
        <UnsentCard key={write.id} write={write} />
      ))}
      {claim.next.map(next => (
        <NextStep key={next.step} claim={claim} next={next} canAct={canAct} />
      ))}
      {claim.breakdown && <Explanation claim={claim} />}
      {claim.payments.map(payment => (
        <Payment key={payment.id} payment={payment} settled={claim.status === 'paid'} />
      ))}
      {Boolean(claim.request || claim.appealBy) && <ReadOnlyNotice member={patient} />}
      <Recourse claim={claim} canAct={canAct} />
      <Facts claim={claim} />
      <ClaimHistory timeline={claim.timeline} />
      <Button kind="tinted" {...askForCall(t, { topic: 'claim', recordId: claim.id })} />
    </>
  );
};

const ClaimScreen = ({ route: { params } }) => {
  const { t, local } = useText();
  const { member } = useFamily();
  const query = useClaim(params.id, member.id);
  return (
    <Screen
      title={t('claim.title')}
      subtitle={query.data && local(query.data.patient, 'fullName')}
      query={query}
    >
      {claim => <Claim claim={claim} />}
    </Screen>
  );
};

export default ClaimScreen;
