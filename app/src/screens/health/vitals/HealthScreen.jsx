import { useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import HeroCard from '../../../components/common/HeroCard';
import Icon from '../../../components/common/Icon';
import Loaded from '../../../components/common/Loaded';
import Press from '../../../components/common/Press';
import ReadOnlyNotice from '../../../components/common/ReadOnlyNotice';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import Section from '../../../components/common/Section';
import Skeleton from '../../../components/common/Skeleton';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import { openDocument } from '../../../navigation/openDocument';
import { radius, space } from '../../../styles/tokens';
import AlertCard from '../alerts/AlertCard';
import { openAlerts } from '../alerts/openAlerts';
import { useRecord, useUnits } from '../shared/useRecord';
import RangePicker from './RangePicker';
import RiskRing from './RiskRing';
import TwinCard from './TwinCard';
import { useRange, useVitals } from './useVitals';
import VitalCard from './VitalCard';

const SHOWN_ALERTS = 2;
const CARDS_IN_VIEW = 3;
const opening = path => () => openLink(`rafiq://${path}`);

const Hero = ({ member, twin }) => {
  const { t } = useText();
  return (
    <HeroCard>
      {twin && (
        <Press onPress={opening('risk')}>
          <RiskRing twin={twin} trailing={<Icon name="chevron-right" color="onPrimary" />} />
        </Press>
      )}
      <Stack row wrap gap="sm">
        {!member.readOnly && (
          <Button
            small
            grow
            kind="light"
            icon="plus"
            title={t('health.add.title')}
            onPress={opening('readings/new')}
          />
        )}
        <Button small grow kind="ghost" title={t('devices.title')} onPress={opening('devices')} />
      </Stack>
    </HeroCard>
  );
};

const SHORTCUTS = {
  alerts: 'bell-outline',
  goals: 'flag-checkered',
  conditions: 'clipboard-pulse-outline',
};

const Shortcuts = () => {
  const { t } = useText();
  return (
    <Stack row wrap align="stretch" gap={10}>
      {Object.entries(SHORTCUTS).map(([name, icon]) => (
        <Card key={name} onPress={opening(name)} style={styles.shortcut}>
          <Icon name={icon} color="primary" />
          <Text variant="label" color="heading" center>
            {t(`${name}.title`)}
          </Text>
        </Card>
      ))}
    </Stack>
  );
};

const SummaryRow = ({ member }) => {
  const { t } = useText();
  const unitOf = useUnits();
  const { days } = useRange();
  const units = { glucoseUnit: unitOf('glucose'), weightUnit: unitOf('weight') };
  const open = () =>
    openDocument({
      title: t('health.summary'),
      path: '/twin/summary',
      params: { memberId: member.id, days, ...units },
      fileName: 'health-summary.pdf',
    });
  return (
    <Row
      icon="file-document-outline"
      title={t('health.summary')}
      subtitle={t('health.summaryHint', { days: t('health.days', { count: days }) })}
      onPress={open}
    />
  );
};

/** A card that cannot be in view with the range picker is redrawn after those that can. */
const LinkedCard = ({ vital, age, inView }) => {
  const deferred = useDeferredValue(vital);
  const shown = inView ? vital : deferred;
  return useMemo(
    () => <VitalCard vital={shown} age={age} onPress={opening(`vitals/${shown.kind}`)} />,
    [shown, age],
  );
};

/** The cards begin below the first screenful, so they are drawn just after it. */
const VitalCards = ({ record }) => {
  const vitals = useVitals(record);
  if (!useDeferredValue(true, false)) return <Skeleton />;
  return [...vitals]
    .sort((a, b) => Boolean(b.latest) - Boolean(a.latest))
    .map((vital, index) => (
      <LinkedCard key={vital.kind} vital={vital} age={record.age} inView={index < CARDS_IN_VIEW} />
    ));
};

const HealthScreen = () => {
  const { t } = useText();
  const { member } = useFamily();
  const record = useRecord(member);
  const { query, age } = record;
  const open = openAlerts(record.alerts);
  return (
    <Screen title={t('tabs.Health')} switcher query={query}>
      {open.slice(0, SHOWN_ALERTS).map(alert => (
        <AlertCard key={alert.id} alert={alert} />
      ))}
      {open.length > SHOWN_ALERTS && (
        <Button
          small
          kind="tinted"
          title={t('alerts.seeOpen', { open: open.length })}
          onPress={opening('alerts')}
        />
      )}
      <Hero member={member} twin={record.twin} />
      <Shortcuts />
      <ReadOnlyNotice member={member} />
      <Loaded query={query}>
        {twin => (
          <>
            <TwinCard twin={twin} age={age} />
            <Section title={t('health.vitals')}>
              <Stack>
                <RangePicker />
                <VitalCards key={member.id} record={record} />
              </Stack>
            </Section>
          </>
        )}
      </Loaded>
      <SummaryRow member={member} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    padding: space.sm,
    gap: 2,
    borderRadius: radius.row,
  },
});

export default HealthScreen;
