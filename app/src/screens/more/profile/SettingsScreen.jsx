import { LANGUAGES } from '@rafiq/rules/common/translations';
import { MUTABLE_TOPICS, UNIT_CHOICES, withPreferences } from '@rafiq/rules/profile/preferences';
import { chooseLanguage } from '../../../api/account';
import { submit, useUnsent } from '../../../api/writes';
import Card from '../../../components/common/Card';
import Icon from '../../../components/common/Icon';
import PermissionNotice from '../../../components/common/PermissionNotice';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import Section from '../../../components/common/Section';
import Segmented from '../../../components/common/Segmented';
import Field from '../../../components/form/Field';
import Toggle from '../../../components/form/Toggle';
import NotSent from '../../../components/records/NotSent';
import { messageOf } from '../../../hooks/useAction';
import { useFamily } from '../../../hooks/useFamily';
import { usePhoneState } from '../../../hooks/usePhoneState';
import { useText } from '../../../hooks/useText';
import { notificationsAllowed } from '../../../services/permissions';
import { toast } from '../../../services/toast';
import SignOutButton from '../security/SignOutButton';
import { TOPIC_MARKS } from './topics';

const save = body =>
  submit({
    kind: 'preferences',
    method: 'PATCH',
    path: '/me/preferences',
    body,
    refresh: ['/me'],
  }).catch(error => toast.error(messageOf(error)));

/** The stored preferences with every change that is still on its way. */
function useChosenPreferences() {
  const { me } = useFamily();
  return useUnsent('preferences')
    .filter(({ refusal }) => !refusal)
    .reduce((current, { body }) => withPreferences(current, body), me.preferences);
}

const SettingsScreen = () => {
  const { t, language } = useText();
  const { units, muted = [] } = useChosenPreferences();
  const allowed = usePhoneState(notificationsAllowed, true);
  const waiting = useUnsent('preferences').some(({ refusal }) => !refusal);
  const languages = LANGUAGES.map(lng => ({
    value: lng,
    label: t('common.languageName', { lng }),
  }));
  const toggle = topic => on =>
    save({ muted: on ? muted.filter(other => other !== topic) : [...muted, topic] });
  return (
    <Screen title={t('settings.title')}>
      {waiting && <NotSent offlineOnly />}
      <Card icon="translate" title={t('settings.language')}>
        <Segmented
          label={t('settings.language')}
          options={languages}
          value={language}
          onChange={chooseLanguage}
        />
      </Card>
      <Card icon="ruler" title={t('settings.units')}>
        {Object.entries(UNIT_CHOICES).map(([kind, choices]) => (
          <Field key={kind} label={t(`settings.${kind}`)}>
            <Segmented
              label={t(`settings.${kind}`)}
              options={[
                { value: null, label: t('settings.asEntered') },
                ...choices.map(value => ({ value, label: t(`settings.unit.${value}`) })),
              ]}
              value={units?.[kind] ?? null}
              onChange={unit => save({ units: { [kind]: unit } })}
            />
          </Field>
        ))}
      </Card>
      <Section title={t('settings.notify')}>
        {!allowed && (
          <PermissionNotice title={t('settings.denied')} message={t('settings.deniedHint')} />
        )}
        <Row
          {...TOPIC_MARKS.alerts}
          title={t('settings.topic.alerts')}
          subtitle={t('settings.alwaysOn')}
          trailing={<Icon name="lock-outline" color="muted" />}
        />
        {MUTABLE_TOPICS.map(topic => (
          <Toggle
            key={topic}
            {...TOPIC_MARKS[topic]}
            title={t(`settings.topic.${topic}`)}
            value={!muted.includes(topic)}
            onChange={toggle(topic)}
          />
        ))}
      </Section>
      <SignOutButton />
    </Screen>
  );
};

export default SettingsScreen;
