import { useState } from 'react';
import { useOnline } from '../../../api/connection';
import { useApi } from '../../../api/queries';
import Empty from '../../../components/common/Empty';
import Loaded from '../../../components/common/Loaded';
import Notice from '../../../components/common/Notice';
import ReadOnlyNotice from '../../../components/common/ReadOnlyNotice';
import Screen from '../../../components/common/Screen';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import BookingForm from './components/BookingForm';

const NothingFree = () => {
  const { t } = useText();
  const action = { title: t('providers.title'), onPress: () => openLink('rafiq://providers') };
  return (
    <Empty
      icon="calendar-remove-outline"
      title={t('booking.none')}
      hint={t('booking.noneHint')}
      action={action}
    />
  );
};

const Book = ({ providerId }) => {
  const { t, local } = useText();
  const { member } = useFamily();
  const online = useOnline();
  const provider = useApi(`/providers/${providerId}`, {}, { enabled: Boolean(providerId) }).data;
  const query = useApi('/slots/services', { providerId }, { keep: false });
  const offered = query.data?.items ?? [];
  // A form that has begun stays, even if the last free slot goes meanwhile.
  const [begun, setBegun] = useState(false);
  if (!begun && offered.length) setBegun(true);

  if (begun) {
    return (
      <BookingForm member={member} offered={offered} fixedProviderId={providerId}>
        <ReadOnlyNotice member={member} />
        {provider && <Notice tone="primary" icon="hospital-building" title={local(provider)} />}
      </BookingForm>
    );
  }
  return (
    <Screen title={t('booking.title')} switcher>
      {online || query.data ? (
        <Loaded query={query}>{() => <NothingFree />}</Loaded>
      ) : (
        <Empty icon="cloud-off-outline" tone="neutral" title={t('errors.needsConnection')} />
      )}
    </Screen>
  );
};

const BookScreen = ({ route: { params } }) => (
  <Book key={params?.providerId} providerId={params?.providerId} />
);

export default BookScreen;
