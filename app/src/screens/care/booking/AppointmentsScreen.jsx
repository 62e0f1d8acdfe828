import { useState } from 'react';
import { useApiList } from '../../../api/queries';
import Button from '../../../components/common/Button';
import ListScreen from '../../../components/common/ListScreen';
import ReadOnlyNotice from '../../../components/common/ReadOnlyNotice';
import Segmented from '../../../components/common/Segmented';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import AppointmentCard from './components/AppointmentCard';

const book = () => openLink('rafiq://book');

const AppointmentsScreen = () => {
  const { t } = useText();
  const { member } = useFamily();
  const [when, setWhen] = useState('upcoming');
  const query = useApiList('/appointments', { memberId: member.id, when });
  const options = ['upcoming', 'past'].map(value => ({ value, label: t(`appointments.${value}`) }));
  return (
    <ListScreen
      title={t('appointments.title')}
      switcher
      footer={
        !member.readOnly && (
          <Button kind="booking" icon="calendar-plus" title={t('booking.title')} onPress={book} />
        )
      }
      query={query}
      header={
        <>
          <ReadOnlyNotice member={member} />
          <Segmented
            label={t('appointments.title')}
            options={options}
            value={when}
            onChange={setWhen}
          />
        </>
      }
      renderItem={appointment => (
        <AppointmentCard
          appointment={appointment}
          actionable={when === 'upcoming' && !member.readOnly}
        />
      )}
      empty={{
        icon: 'calendar-blank-outline',
        title: t(`appointments.none.${when}`),
        hint: t('appointments.noneHint'),
      }}
    />
  );
};

export default AppointmentsScreen;
