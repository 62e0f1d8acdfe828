import { leftToRight } from '@rafiq/rules/common/input';
import { isActive, isUsable } from '@rafiq/rules/preApprovals/state';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import MoneyFigure from '../../../components/common/MoneyFigure';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import Section from '../../../components/common/Section';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import History from '../../../components/records/History';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import Facts from './Facts';
import { askAbout } from './links';
import { LOOKS, NEEDS_A_CALL } from './looks';
import { usePreApproval, useStage } from './queries';
import QuestionCard from './QuestionCard';
import ServicesCard from './ServicesCard';
import StatusCard from './StatusCard';

const ExpectedShare = ({ expected: { share, cost, currency }, decided }) => {
  const { t, money } = useText();
  return (
    <Card>
      <Stack gap={0} accessible>
        <Text variant="label">
          {t(decided ? 'preApprovals.share' : 'preApprovals.shareIfApproved')}
        </Text>
        <MoneyFigure amount={share} currency={currency} />
        <Text variant="small">{t('preApprovals.shareOf', { cost: money(cost, currency) })}</Text>
      </Stack>
    </Card>
  );
};

const Claims = ({ preApproval: { id, memberId, claims, providerName }, canClaim }) => {
  const { t, date } = useText();
  if (!claims.length && !canClaim) return null;
  const newClaim = `rafiq://claims/new?preApprovalId=${id}&memberId=${memberId}&providerName=${encodeURIComponent(providerName)}`;
  return (
    <Section group title={t('preApprovals.claims')}>
      {claims.map(claim => (
        <Row
          key={claim.id}
          icon="receipt-text-outline"
          title={leftToRight(claim.reference)}
          subtitle={`${date(claim.serviceDate, 'shortDate')} · ${t(claim.drawn ? 'preApprovals.counted' : 'preApprovals.notCounted')}`}
          onPress={() => openLink(`rafiq://claims/${claim.id}?memberId=${memberId}`)}
        />
      ))}
      {canClaim && (
        <Row
          icon="cash-plus"
          title={t('preApprovals.claim')}
          subtitle={t('preApprovals.claimHint')}
          onPress={() => openLink(newClaim)}
        />
      )}
    </Section>
  );
};

const Steps = ({ timeline }) => {
  const { t, date, local } = useText();
  const describe = ({ event, claim, validTo, ...words }) => ({
    title: t(`preApprovals.step.${event}`, { claim: claim && leftToRight(claim) }),
    detail: validTo ? t('preApprovals.until', { date: date(validTo) }) : local(words, 'text'),
  });
  return <History timeline={timeline} looks={LOOKS} describe={describe} />;
};

const Details = ({ preApproval }) => {
  const { t } = useText();
  const { memberOf, today } = useFamily();
  const stage = useStage(preApproval);
  const { memberId, lines, expected, infoRequest, validFrom } = preApproval;
  const active = isActive(stage);
  // Care that was given in time can still be claimed after the approval has run out.
  const canClaim =
    validFrom <= today &&
    (isUsable(stage) || stage === 'expired') &&
    lines.some(line => line.leftQty);
  return (
    <>
      <StatusCard preApproval={preApproval} />
      {infoRequest && <QuestionCard preApproval={preApproval} />}
      <ServicesCard lines={lines} active={active} />
      {active && expected && <ExpectedShare expected={expected} decided={isUsable(stage)} />}
      <Card>
        <Facts preApproval={preApproval} />
      </Card>
      <Claims preApproval={preApproval} canClaim={canClaim && !memberOf(memberId).readOnly} />
      <Steps timeline={preApproval.timeline} />
      {!NEEDS_A_CALL.includes(stage) && <Button kind="tinted" {...askAbout(t, preApproval)} />}
    </>
  );
};

const PreApprovalScreen = ({ route }) => {
  const { t, local } = useText();
  const query = usePreApproval(route.params.id);
  const patient = useFamily().memberOf(query.data?.memberId);
  return (
    <Screen
      title={t('preApprovals.one')}
      subtitle={patient && `${leftToRight(query.data.reference)} · ${local(patient, 'fullName')}`}
      query={query}
    >
      {preApproval => <Details key={preApproval.id} preApproval={preApproval} />}
    </Screen>
  );
};

export default PreApprovalScreen;
