import { useText } from '../../hooks/useText';
import { openLink } from '../../navigation/links';
import Notice from './Notice';

/** Says why an adult dependent's records cannot be changed. Draws nothing for anyone else. */
const ReadOnlyNotice = ({ member }) => {
  const { t, local } = useText();
  if (!member?.readOnly) return null;
  return (
    <Notice
      icon="lock-outline"
      title={t('family.readOnly')}
      message={t('family.readOnlyHint', { name: local(member, 'fullName') })}
      action={{
        title: t('family.askConsent'),
        onPress: () => openLink(`rafiq://dependents/${member.id}`),
      }}
    />
  );
};

export default ReadOnlyNotice;
