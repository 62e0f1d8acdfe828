import { useState } from 'react';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Empty from '../../../components/common/Empty';
import PermissionNotice from '../../../components/common/PermissionNotice';
import ReadOnlyNotice from '../../../components/common/ReadOnlyNotice';
import Row from '../../../components/common/Row';
import { useText } from '../../../hooks/useText';
import { startLink } from '../../../services/healthSync/link';
import { askForBackgroundTime } from '../../../services/healthSync/schedule';
import { syncNow } from '../../../services/healthSync/sync';

const PROMISES = { reads: 'heart-pulse', whose: 'account-outline', who: 'shield-lock-outline' };

/** Says what will be read and why, before the system asks. */
const ConnectCard = ({ member, store, recheck }) => {
  const { t, local } = useText();
  const [denied, setDenied] = useState(false);
  const name = t(`devices.stores.${store.source}`);

  async function connect() {
    await store.requestAccess();
    const { data } = await recheck();
    if (!data.allowed?.length) return setDenied(true);
    await startLink(member.id, store.source);
    askForBackgroundTime();
    syncNow();
  }

  return (
    <>
      <Empty icon="watch" title={t('devices.none')} hint={t('devices.noneHint', { name })} />
      {denied && (
        <PermissionNotice
          title={t('devices.denied')}
          message={t('devices.allowHint', { name })}
          onOpenSettings={store.openSettings}
        />
      )}
      <Card>
        {Object.entries(PROMISES).map(([key, icon]) => (
          <Row
            key={key}
            bare
            icon={icon}
            title={t(`devices.promises.${key}`, { name: local(member, 'fullName') })}
            subtitle={t(`devices.promises.${key}Hint`)}
          />
        ))}
      </Card>
      <ReadOnlyNotice member={member} />
      {!member.readOnly && <Button title={t('devices.connect', { name })} onPress={connect} />}
    </>
  );
};

export default ConnectCard;
