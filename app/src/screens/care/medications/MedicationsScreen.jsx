import { leftToRight } from '@rafiq/rules/common/input';
import { useState } from 'react';
import { useApiList } from '../../../api/queries';
import IconButton from '../../../components/common/IconButton';
import ListScreen from '../../../components/common/ListScreen';
import Pill from '../../../components/common/Pill';
import ReadOnlyNotice from '../../../components/common/ReadOnlyNotice';
import Row from '../../../components/common/Row';
import Segmented from '../../../components/common/Segmented';
import UnsentCard from '../../../components/common/UnsentCard';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import MedicationCard from './components/MedicationCard';
import ReminderNotice from './components/ReminderNotice';
import TodaysDoses from './components/TodaysDoses';
import { LOOKS, stageOf } from './orderLooks';
import { useMedications } from './useMedications';

const MedicationsScreen = ({ navigation }) => {
  const { t, local, date } = useText();
  const { member } = useFamily();
  const [view, setView] = useState('medicines');
  const { query, medications, refused } = useMedications(member.id);
  const orders = useApiList('/orders', { memberId: member.id }, { enabled: view === 'orders' });
  const add = () => navigation.navigate('Medication', {});

  const views = {
    medicines: {
      query,
      items: medications,
      renderItem: one => <MedicationCard medication={one} readOnly={member.readOnly} />,
      empty: {
        icon: 'pill',
        title: t('medications.none'),
        hint: t('medications.noneHint'),
        action: !member.readOnly && { title: t('medications.add'), onPress: add },
      },
    },
    orders: {
      query: orders,
      renderItem: order => (
        <Row
          {...LOOKS[stageOf(order)]}
          title={local(order)}
          subtitle={`${date(order.createdAt, 'shortDate')} · ${leftToRight(order.reference)}`}
          onPress={() => navigation.navigate('Order', { id: order.id })}
        >
          <Pill tone={LOOKS[stageOf(order)].tone} label={t(`orders.status.${stageOf(order)}`)} />
        </Row>
      ),
      empty: {
        icon: 'package-variant-closed',
        title: t('orders.none'),
        hint: t('orders.noneHint'),
      },
    },
  };
  const options = Object.keys(views).map(value => ({
    value,
    label: t(`medications.views.${value}`),
  }));

  return (
    <ListScreen
      key={view}
      title={t('medications.title')}
      switcher
      actions={
        !member.readOnly && <IconButton icon="plus" label={t('medications.add')} onPress={add} />
      }
      header={
        <>
          <Segmented
            label={t('medications.title')}
            options={options}
            value={view}
            onChange={setView}
          />
          <ReadOnlyNotice member={member} />
          {refused.map(write => (
            <UnsentCard key={write.id} write={write} title={write.body.name} />
          ))}
          {view === 'medicines' && medications.length > 0 && (
            <>
              <ReminderNotice />
              <TodaysDoses member={member} />
            </>
          )}
        </>
      }
      {...views[view]}
    />
  );
};

export default MedicationsScreen;
