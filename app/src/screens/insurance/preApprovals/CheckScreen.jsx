import { findBenefits } from '@rafiq/rules/benefits/lookup';
import { foldSearch } from '@rafiq/rules/common/input';
import { useMemo, useState } from 'react';
import { useApiList } from '../../../api/queries';
import Card from '../../../components/common/Card';
import Empty from '../../../components/common/Empty';
import Loaded from '../../../components/common/Loaded';
import Notice from '../../../components/common/Notice';
import Pairs from '../../../components/common/Pairs';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import Section from '../../../components/common/Section';
import Text from '../../../components/common/Text';
import SearchField from '../../../components/form/SearchField';
import { askForCall } from '../../../components/records/askForCall';
import Headline from '../../../components/records/Headline';
import { useFamily } from '../../../hooks/useFamily';
import { useSettled } from '../../../hooks/useSettled';
import { useText } from '../../../hooks/useText';

const SHORTEST = 2;

/** What the words mean, or else the names that hold them, as while a word is half typed. */
function search(benefits, text) {
  const meant = findBenefits(benefits, text);
  if (meant.length) return meant;
  return benefits.filter(({ name, nameAr }) =>
    foldSearch(`${name} ${nameAr ?? ''}`).includes(foldSearch(text)),
  );
}

const Answer = ({ benefit }) => {
  const { t, local, money, percent } = useText();
  const { needsPreApproval, copayPct, remaining, currency } = benefit;
  const [verdict, tone] = needsPreApproval ? ['yes', 'waiting'] : ['no', 'done'];
  return (
    <Card strip={tone}>
      <Headline icon={needsPreApproval ? 'clipboard-clock-outline' : 'check'} tone={tone}>
        <Text variant="row" color={tone}>
          {t(`preApprovals.check.${verdict}`)}
        </Text>
        <Text variant="strong">{local(benefit)}</Text>
      </Headline>
      <Text color="label">{t(`preApprovals.check.${verdict}Hint`)}</Text>
      <Pairs
        items={[
          { label: t('preApprovals.check.copay'), value: percent(copayPct) },
          { label: t('preApprovals.check.remaining'), value: money(remaining, currency) },
        ]}
      />
      {!remaining && <Notice tone="warning" message={t('preApprovals.check.usedUp')} />}
    </Card>
  );
};

const Results = ({ benefits, text, onChoose }) => {
  const { t, local } = useText();
  const found = useMemo(() => search(benefits, text), [benefits, text]);
  const needing = benefits.filter(({ needsPreApproval }) => needsPreApproval);
  if (benefits.length && text.length < SHORTEST) {
    return (
      <Section
        group
        title={t(needing.length ? 'preApprovals.check.needing' : 'preApprovals.check.noneNeeding')}
      >
        {needing.map(benefit => (
          <Row
            key={benefit.id}
            icon="clipboard-clock-outline"
            tone="waiting"
            title={local(benefit)}
            subtitle={local(benefit, 'category')}
            onPress={() => onChoose(local(benefit))}
          />
        ))}
      </Section>
    );
  }
  if (found.length) return found.map(benefit => <Answer key={benefit.id} benefit={benefit} />);
  return (
    <Empty
      icon="text-box-search-outline"
      title={t('preApprovals.check.notFound')}
      hint={t('preApprovals.check.notFoundHint')}
      action={askForCall(t, { topic: 'cover' })}
    />
  );
};

const CheckScreen = () => {
  const { t } = useText();
  const { member } = useFamily();
  const query = useApiList('/benefits', { memberId: member.id });
  const [text, setText] = useState('');
  const settled = useSettled(text.trim());
  return (
    <Screen title={t('preApprovals.check.title')} switcher query={query}>
      <SearchField label={t('preApprovals.check.search')} value={text} onChange={setText} />
      <Loaded query={query}>
        {() => <Results benefits={query.items} text={settled} onChoose={setText} />}
      </Loaded>
      <Notice icon="ambulance" message={t('preApprovals.check.emergency')} />
    </Screen>
  );
};

export default CheckScreen;
