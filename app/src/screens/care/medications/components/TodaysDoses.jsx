import { dosesOn } from '@rafiq/rules/medications/doses';
import { format } from 'date-fns/format';
import { useNow } from '../../../../api/clock';
import Card from '../../../../components/common/Card';
import Icon from '../../../../components/common/Icon';
import Pill from '../../../../components/common/Pill';
import Row from '../../../../components/common/Row';
import Text from '../../../../components/common/Text';
import NotSent from '../../../../components/records/NotSent';
import { useAction } from '../../../../hooks/useAction';
import { useLargeText } from '../../../../hooks/useLargeText';
import { useText } from '../../../../hooks/useText';
import { submitChange } from '../unsent';
import { useMedications } from '../useMedications';

/** A member's doses for the phone's today, to tick off. It draws nothing if there are none. */
const TodaysDoses = ({ member, children }) => {
  const { t, local } = useText();
  const largeText = useLargeText();
  const date = format(useNow(), 'yyyy-MM-dd');
  const doses = dosesOn(useMedications(member.id).medications, date);
  const [toggle] = useAction(({ medication: { id }, time, taken }) =>
    submitChange(id, {
      path: `/medications/${id}/doses`,
      body: { date, time, taken: !taken },
      wait: false,
    }),
  );
  if (!doses.length) return null;

  const done = doses.filter(({ taken }) => taken).length;
  return (
    <Card
      icon="pill"
      title={t('medications.today')}
      trailing={
        <Pill
          tone={done === doses.length ? 'done' : 'primary'}
          label={t('medications.takenOf', { done, all: doses.length })}
        />
      }
    >
      {doses.map(dose => (
        <Row
          key={dose.medication.id + dose.time}
          bare
          role="checkbox"
          aria-checked={dose.taken}
          disabled={member.readOnly}
          leading={
            <Icon
              name={dose.taken ? 'check-circle' : 'checkbox-blank-circle-outline'}
              size={28}
              color={dose.taken ? 'success' : 'muted'}
            />
          }
          title={local(dose.medication)}
          subtitle={local(dose.medication, 'dose')}
          trailing={!largeText && <Text variant="strong">{dose.time}</Text>}
          onPress={() => toggle(dose)}
        >
          {largeText && <Text variant="strong">{dose.time}</Text>}
        </Row>
      ))}
      {doses.some(({ medication }) => medication.unsentDose) && <NotSent offlineOnly />}
      {children}
    </Card>
  );
};

export default TodaysDoses;
