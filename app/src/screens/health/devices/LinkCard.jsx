import { useMemo } from 'react';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Notice from '../../../components/common/Notice';
import PermissionNotice from '../../../components/common/PermissionNotice';
import ProgressTrack from '../../../components/common/ProgressTrack';
import Row from '../../../components/common/Row';
import Section from '../../../components/common/Section';
import Text from '../../../components/common/Text';
import { messageOf } from '../../../hooks/useAction';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { confirm } from '../../../services/confirm';
import { endLink, useSync } from '../../../services/healthSync/link';
import { giveUpBackgroundTime } from '../../../services/healthSync/schedule';
import { syncNow } from '../../../services/healthSync/sync';

const Progress = () => {
  const { t } = useText();
  const { running, share, kind, stored, rejected, outcome } = useSync();
  const failure = useMemo(() => outcome instanceof Error && messageOf(outcome), [outcome]);
  const readings = t('health.readings', { count: stored });
  if (running) {
    const label = kind
      ? t('devices.reading', { vital: t(`twin.vitals.${kind}`) })
      : t('common.loading');
    return <ProgressTrack label={label} value={readings} share={share} />;
  }
  if (failure) return <Notice tone="error" title={t('devices.failed')} message={failure} />;
  if (outcome === 'offline')
    return <Notice tone="warning" icon="cloud-off-outline" message={t('devices.offline')} />;
  if (outcome !== 'done') return null;
  return (
    <Notice
      tone="success"
      title={stored ? t('devices.synced', { readings }) : t('devices.upToDate')}
      message={
        rejected
          ? t('devices.skipped', { readings: t('health.readings', { count: rejected }) })
          : null
      }
    />
  );
};

/** The vitals that the member has not allowed. HealthKit never tells. */
const refusedVitals = ({ store, allowed }) =>
  [...store.feeds, { name: 'steps', kind: 'steps' }]
    .filter(({ name }) => !allowed.includes(name))
    .map(({ kind }) => kind);

/** This phone's connection: its owner, sync, permissions and sources. */
const LinkCard = ({ link, health }) => {
  const { t, ago, local } = useText();
  const { memberOf } = useFamily();
  const running = useSync(state => state.running);
  const { store, background, notifying } = health;
  const name = t(`devices.stores.${link.source}`);
  const owner = memberOf(link.memberId);
  const refused = [...new Set(refusedVitals(health))].map(kind => t(`twin.vitals.${kind}`));

  async function disconnect() {
    const action = t('devices.disconnect');
    const question = {
      title: t('devices.disconnectAsk', { name }),
      message: t('devices.disconnectHint'),
    };
    if (!(await confirm({ ...question, action, destructive: true }))) return;
    await Promise.all([endLink(link), giveUpBackgroundTime()]);
  }

  return (
    <>
      <Card strip="done">
        <Row
          bare
          icon="heart-box-outline"
          title={name}
          subtitle={owner && t('devices.belongsTo', { name: local(owner, 'fullName') })}
        >
          <Text variant="label">
            {link.lastSyncAt
              ? t('devices.lastSync', { when: ago(link.lastSyncAt) })
              : t('devices.neverSynced')}
          </Text>
        </Row>
        <Progress />
        <Button icon="sync" title={t('devices.syncNow')} busy={running} onPress={syncNow} />
      </Card>
      {(refused.length > 0 || !background) && (
        <PermissionNotice
          title={
            refused.length
              ? t('devices.notAllowed', { vitals: refused.join(t('health.listComma')) })
              : t('devices.noBackground')
          }
          message={t(refused.length ? 'devices.allowHint' : 'devices.noBackgroundHint', { name })}
          onOpenSettings={store.openSettings}
        />
      )}
      {!notifying && (
        <PermissionNotice
          title={t('devices.noNotifications')}
          message={t('devices.noNotificationsHint')}
        />
      )}
      <Section group title={t('devices.sources')}>
        {link.origins.map(origin => (
          <Row key={origin} icon="watch" title={origin} />
        ))}
        {!link.origins.length && !running && (
          <Text color="label">{t('devices.noSources', { name })}</Text>
        )}
      </Section>
      <Text variant="small">{t('devices.when')}</Text>
      <Button kind="tinted" title={t('devices.manage', { name })} onPress={store.openSettings} />
      <Button kind="dangerTinted" title={t('devices.disconnect')} onPress={disconnect} />
    </>
  );
};

export default LinkCard;
