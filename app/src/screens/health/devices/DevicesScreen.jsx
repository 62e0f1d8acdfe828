import { Linking, Platform } from 'react-native';
import Button from '../../../components/common/Button';
import Empty from '../../../components/common/Empty';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import Section from '../../../components/common/Section';
import Skeleton from '../../../components/common/Skeleton';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import { useLink } from '../../../services/healthSync/link';
import { useRecord } from '../shared/useRecord';
import ConnectCard from './ConnectCard';
import LinkCard from './LinkCard';
import { useHealthStore } from './useHealthStore';

const PLAY_STORE =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

const Unavailable = ({ status = 'missing' }) => {
  const { t } = useText();
  const install = { title: t('devices.install'), onPress: () => Linking.openURL(PLAY_STORE) };
  return (
    <>
      <Empty
        icon="watch-variant"
        tone="neutral"
        title={t(`devices.${status}`)}
        hint={t('devices.unavailableHint')}
        action={Platform.OS === 'ios' ? undefined : install}
      />
      <Button
        kind="tinted"
        title={t('health.add.title')}
        onPress={() => openLink('rafiq://readings/new')}
      />
    </>
  );
};

const DevicesScreen = () => {
  const { t, ago } = useText();
  const { member } = useFamily();
  const { twin } = useRecord(member);
  const link = useLink();
  const { data: health, isPending, refetch } = useHealthStore();
  const here = link?.memberId === member.id && link.source;
  const elsewhere = twin?.devices.filter(({ source }) => source !== here) ?? [];

  function thisPhone() {
    if (isPending || link === undefined) return <Skeleton />;
    if (!health?.store) return <Unavailable status={health?.status} />;
    if (link) return <LinkCard link={link} health={health} />;
    return <ConnectCard member={member} store={health.store} recheck={refetch} />;
  }

  return (
    <Screen title={t('devices.title')} switcher>
      {thisPhone()}
      {elsewhere.length > 0 && (
        <Section group title={t('devices.elsewhere')}>
          {elsewhere.map(({ source, origins, lastSyncAt }) => (
            <Row
              key={source}
              icon="cellphone"
              tone="neutral"
              title={origins.join(t('health.listComma')) || t(`devices.stores.${source}`, source)}
              subtitle={
                lastSyncAt
                  ? t('devices.lastSync', { when: ago(lastSyncAt) })
                  : t('devices.neverSynced')
              }
            />
          ))}
        </Section>
      )}
    </Screen>
  );
};

export default DevicesScreen;
