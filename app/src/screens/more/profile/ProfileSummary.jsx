import { ageOn } from '@rafiq/rules/common/calendar';
import { leftToRight } from '@rafiq/rules/common/input';
import { StyleSheet } from 'react-native';
import Avatar from '../../../components/common/Avatar';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Pill from '../../../components/common/Pill';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import UnsentCard from '../../../components/common/UnsentCard';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import { colors, radius, space } from '../../../styles/tokens';
import { useProfile } from './useProfile';

/** Who a member is, then `children`, then their allergies. */
const ProfileSummary = ({ member, children }) => {
  const { t, date, local } = useText();
  const { today } = useFamily();
  const { profile, unsent } = useProfile(member);
  const { bloodType, heightCm, allergies } = profile;
  const name = local(member, 'fullName');
  const cells = [
    [t('profile.age'), t('profile.years', { count: ageOn(member.dateOfBirth, today) })],
    [t('profile.bloodType'), bloodType && leftToRight(bloodType)],
    [t('profile.height'), heightCm && t('profile.cm', { height: heightCm })],
  ];
  return (
    <>
      <Card>
        <Stack align="center" gap="sm">
          <Avatar name={name} size={90} />
          <Text variant="title" center heading>
            {name}
          </Text>
          <Pill label={leftToRight(member.memberNo)} />
          <Text variant="small" center>
            {t('profile.born', { date: date(member.dateOfBirth) })}
          </Text>
        </Stack>
        <Stack row wrap gap="sm" align="flex-start" style={styles.strip}>
          {cells.map(([label, value]) => (
            <Stack key={label} gap={0} accessible style={styles.cell}>
              <Text variant="row" color={value ? 'heading' : 'label'} center>
                {value ?? t('profile.notSet')}
              </Text>
              <Text variant="caption" center>
                {label}
              </Text>
            </Stack>
          ))}
        </Stack>
        {!member.readOnly && (
          <Button
            kind="tinted"
            small
            icon="pencil-outline"
            title={t('profile.edit')}
            onPress={() => openLink(`rafiq://profile/${member.id}/edit`)}
          />
        )}
      </Card>
      {unsent && <UnsentCard write={unsent} />}
      {children}
      <Card icon="allergy" title={t('profile.allergies')}>
        <Stack row wrap gap="sm">
          {allergies.map(allergy => (
            <Pill key={allergy} tone="refused" label={allergy} />
          ))}
          {!allergies.length && <Text>{t('profile.noAllergies')}</Text>}
        </Stack>
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  strip: { padding: space.md, borderRadius: radius.row, backgroundColor: colors.inset },
  cell: { flexGrow: 1, minWidth: '30%' },
});

export default ProfileSummary;
