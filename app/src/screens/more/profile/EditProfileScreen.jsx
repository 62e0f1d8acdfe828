import { leftToRight } from '@rafiq/rules/common/input';
import { BLOOD_TYPES, profileSchema, splitAllergies } from '@rafiq/rules/profile/profile';
import { submit } from '../../../api/writes';
import Card from '../../../components/common/Card';
import Chips from '../../../components/common/Chips';
import Empty from '../../../components/common/Empty';
import ReadOnlyNotice from '../../../components/common/ReadOnlyNotice';
import Screen from '../../../components/common/Screen';
import ControlField from '../../../components/form/ControlField';
import SubmitButton from '../../../components/form/SubmitButton';
import TextField from '../../../components/form/TextField';
import { useAppForm } from '../../../components/form/useAppForm';
import { useLeaveGuard } from '../../../components/form/useLeaveGuard';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { toast } from '../../../services/toast';
import { profilePath, useProfile } from './useProfile';

const toInput = ({ bloodType, heightCm, allergies }) => ({
  bloodType,
  heightCm: heightCm.trim() || null,
  allergies: splitAllergies(allergies),
});

const ProfileForm = ({ member, onSaved }) => {
  const { t, local, list } = useText();
  const { unsent } = useProfile(member);
  const { bloodType, heightCm, allergies } = unsent?.body ?? member;
  const form = useAppForm({
    schema: profileSchema,
    toInput,
    defaultValues: {
      bloodType,
      heightCm: String(heightCm ?? ''),
      allergies: list(allergies),
    },
  });
  useLeaveGuard(form);

  async function save(_, body) {
    const outcome = await submit({
      kind: 'profile',
      method: 'PATCH',
      path: profilePath(member),
      body,
      refresh: ['/me'],
      editLink: `rafiq://profile/${member.id}/edit`,
      replaces: unsent?.id,
    });
    toast.outcome(outcome, t('profile.saved'));
    onSaved();
  }

  const bloodTypes = [
    ...BLOOD_TYPES.map(value => ({ value, label: leftToRight(value) })),
    { value: null, label: t('profile.unknown') },
  ];
  return (
    <Screen
      title={t('profile.edit')}
      subtitle={local(member, 'fullName')}
      footer={<SubmitButton form={form} title={t('common.save')} onSubmit={save} />}
    >
      <Card>
        <ControlField
          as={Chips}
          form={form}
          name="bloodType"
          label={t('profile.bloodType')}
          options={bloodTypes}
        />
        <TextField form={form} name="heightCm" label={t('profile.heightCm')} inputMode="decimal" />
        <TextField
          form={form}
          name="allergies"
          label={t('profile.allergies')}
          hint={t('profile.allergiesHint')}
          multiline
        />
      </Card>
    </Screen>
  );
};

const EditProfileScreen = ({ route: { params }, navigation }) => {
  const { t, local } = useText();
  const member = useFamily().memberOf(params.id);
  if (member && !member.readOnly) {
    return <ProfileForm key={member.id} member={member} onSaved={navigation.goBack} />;
  }
  return (
    <Screen title={t('profile.edit')} subtitle={member && local(member, 'fullName')}>
      {!member && <Empty icon="account-off-outline" title={t('dependents.missing')} />}
      <ReadOnlyNotice member={member} />
    </Screen>
  );
};

export default EditProfileScreen;
