import { ageOn } from '@rafiq/rules/common/calendar';
import { useApi } from '../../../api/queries';
import Avatar from '../../../components/common/Avatar';
import Empty from '../../../components/common/Empty';
import Pill from '../../../components/common/Pill';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import Text from '../../../components/common/Text';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';

const DependentRow = ({ member }) => {
  const { t, local } = useText();
  const { today } = useFamily();
  const name = local(member, 'fullName');
  const age = t('profile.years', { count: ageOn(member.dateOfBirth, today) });
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={`${t(`relation.${member.relation}`)} · ${age}`}
      onPress={() => openLink(`rafiq://dependents/${member.id}`)}
    >
      {member.readOnly && <Pill tone="neutral" icon="lock-outline" label={t('family.readOnly')} />}
    </Row>
  );
};

const DependentsScreen = () => {
  const { t } = useText();
  const dependents = useFamily().members.filter(({ relation }) => relation !== 'self');
  return (
    <Screen title={t('dependents.title')} query={useApi('/me')}>
      {dependents.map(member => (
        <DependentRow key={member.id} member={member} />
      ))}
      {dependents.length ? (
        <Text variant="small">{t('dependents.adding')}</Text>
      ) : (
        <Empty
          icon="account-group-outline"
          title={t('dependents.none')}
          hint={t('dependents.adding')}
          action={{ title: t('dependents.support'), onPress: () => openLink('rafiq://support') }}
        />
      )}
    </Screen>
  );
};

export default DependentsScreen;
