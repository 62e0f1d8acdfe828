import { checklistFor, hasActiveCover } from '@rafiq/rules/claims/filing';
import { CURRENCIES, toMajor } from '@rafiq/rules/common/money';
import { check, field, joi } from '@rafiq/rules/common/schema';
import { describeDocument } from '@rafiq/rules/reasons/documents';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import Card from '../../../../components/common/Card';
import Notice from '../../../../components/common/Notice';
import Screen from '../../../../components/common/Screen';
import Stack from '../../../../components/common/Stack';
import Text from '../../../../components/common/Text';
import ControlField from '../../../../components/form/ControlField';
import Select from '../../../../components/form/Select';
import TextField from '../../../../components/form/TextField';
import { askForCall } from '../../../../components/records/askForCall';
import { useFamily } from '../../../../hooks/useFamily';
import { useText } from '../../../../hooks/useText';
import { confirm } from '../../../../services/confirm';
import Checklist from '../components/Checklist';
import ReceiptPicker from '../components/ReceiptPicker';
import SendBar from '../components/SendBar';
import { useDraftForm } from '../useDraftForm';
import Estimate from './Estimate';
import { formSchema, UNSURE } from './formSchema';
import PreApprovalField from './PreApprovalField';
import ProviderField from './ProviderField';
import ServiceDateField from './ServiceDateField';
import { useCover } from './useCover';
import { usePreview } from './usePreview';
import { LimitWarning, LookAlikeWarning } from './Warnings';

const NEAR_CURRENCIES = [
  'SAR',
  'AED',
  'BHD',
  'KWD',
  'OMR',
  'QAR',
  'EGP',
  'JOD',
  'USD',
  'EUR',
  'GBP',
];
const PRICE = joi.object({ amount: field.money(), currency: field.currency() });

const ClaimForm = ({ start, draft, onFiled, onDiscarded }) => {
  const { t, local, money, percent } = useText();
  const { members, memberOf, insurer, today } = useFamily();
  const [defaultValues] = useState(start);
  const [visit, setVisit] = useState(defaultValues);
  const { covers, benefits, exact } = useCover(visit.memberId, visit.serviceDate);
  const form = useDraftForm(defaultValues.id, {
    defaultValues,
    schema: formSchema({ covers, benefits, today }),
  });
  const values = useWatch({ control: form.control });
  const { currency, preApprovalId } = values;
  const benefit = benefits.find(({ id }) => id === values.benefitId);
  const amount = check(PRICE, { amount: values.amount, currency }).value?.amount;
  const { lookAlikes, rate } = usePreview(values, amount, benefit);
  const lapsed = covers && !hasActiveCover(covers, today);
  const labels = {
    memberId: t('claimField.patient'),
    benefitId: t('claimField.benefit'),
    serviceDate: t('claimField.serviceDate'),
    providerName: t('claimField.provider'),
    preApprovalId: t('claim.preApproval'),
    amount: t('filing.amount'),
    currency: t('filing.currency'),
    receipts: t('receipts.title'),
  };
  const control = name => ({ form, name, label: labels[name] });

  function changePatient(memberId) {
    setVisit({ ...visit, memberId });
    if (memberId !== visit.memberId) form.setValue('preApprovalId', '');
  }

  async function file(_, { receipts, ...claim }) {
    const { id, memberId } = claim;
    const outcome = await form.send(
      {
        kind: 'claim',
        lane: id,
        after: ['bank'],
        path: '/claims',
        body: {
          ...claim,
          amount: toMajor(claim.amount, claim.currency),
          benefitId: claim.benefitId === UNSURE ? undefined : claim.benefitId,
        },
        files: { receipts },
        editLink: `rafiq://claims/new?draft=${id}`,
      },
      t('filing.sent'),
    );
    if (outcome) onFiled(outcome.sent ? id : undefined, memberId);
  }

  async function discard() {
    const question = { title: t('filing.discardAsk'), message: t('filing.discardHint') };
    if (!(await confirm({ ...question, action: t('common.delete'), destructive: true }))) return;
    await form.discard();
    onDiscarded();
  }

  return (
    <Screen
      title={t('filing.title')}
      footer={
        !lapsed && (
          <SendBar form={form} labels={labels} title={t('filing.submit')} onSubmit={file} />
        )
      }
    >
      {draft && (
        <Notice
          tone={draft.refusal ? 'error' : 'info'}
          icon="content-save-outline"
          title={t(draft.refusal ? 'unsent.notAccepted' : 'filing.restored')}
          message={draft.refusal?.message}
          action={{ title: t('filing.discard'), onPress: discard }}
        />
      )}
      <Card title={t('filing.visit')} icon="stethoscope">
        <ControlField
          as={Select}
          {...control('memberId')}
          icon="account-outline"
          options={members.map(member => ({
            value: member.id,
            label: local(member, 'fullName'),
            hint: t(member.readOnly ? 'filing.needsConsent' : `relation.${member.relation}`),
            disabled: member.readOnly,
          }))}
          onChange={changePatient}
        />
        {lapsed && (
          <Notice
            tone="error"
            message={t('filing.lapsed', { name: local(memberOf(values.memberId), 'fullName') })}
            action={askForCall(t, { topic: 'cover' })}
          />
        )}
        <ServiceDateField
          {...control('serviceDate')}
          onChange={serviceDate => setVisit({ ...visit, serviceDate })}
        />
        <ProviderField {...control('providerName')} />
        {benefits.length > 0 && (
          <ControlField
            as={Select}
            {...control('benefitId')}
            icon="shield-check-outline"
            options={[
              ...benefits.map(one => ({
                value: one.id,
                label: local(one),
                hint: t('filing.benefitHint', {
                  amount: money(one.remaining, one.currency),
                  percent: percent(one.copayPct),
                }),
              })),
              { value: UNSURE, label: t('filing.unsure'), hint: t('filing.unsureHint') },
            ]}
          />
        )}
        {benefit && exact && <LimitWarning benefit={benefit} />}
        {Boolean(benefit?.needsPreApproval || preApprovalId) && (
          <PreApprovalField {...control('preApprovalId')} needed={benefit?.needsPreApproval} />
        )}
        <Stack row align="flex-start">
          <TextField {...control('amount')} grow ltr inputMode="decimal" />
          <ControlField
            as={Select}
            {...control('currency')}
            grow
            options={[...new Set([insurer.currency, ...NEAR_CURRENCIES, ...CURRENCIES])].map(
              value => ({ value, label: value }),
            )}
          />
        </Stack>
      </Card>
      {benefit && exact && amount > 0 && (
        <Estimate amount={amount} currency={currency} benefit={benefit} rate={rate} />
      )}
      <Card title={labels.receipts} icon="paperclip">
        <Text variant="small">{t('filing.checklist')}</Text>
        <Checklist documents={checklistFor(benefit).map(describeDocument)} />
        <ReceiptPicker form={form} />
      </Card>
      {lookAlikes.length > 0 && <LookAlikeWarning claim={lookAlikes[0]} />}
      <Text variant="small" center>
        {t('filing.promise', { count: insurer.claimDecisionDays })}
      </Text>
    </Screen>
  );
};

export default ClaimForm;
