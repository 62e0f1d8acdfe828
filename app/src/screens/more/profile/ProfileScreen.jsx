import { useApi } from '../../../api/queries';
import ReadOnlyNotice from '../../../components/common/ReadOnlyNotice';
import Screen from '../../../components/common/Screen';
import Text from '../../../components/common/Text';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import ProfileSummary from './ProfileSummary';

const ProfileScreen = () => {
  const { t } = useText();
  const { member } = useFamily();
  return (
    <Screen title={t('profile.title')} switcher query={useApi('/me')}>
      <ProfileSummary member={member}>
        <ReadOnlyNotice member={member} />
      </ProfileSummary>
      <Text variant="small">{t('profile.fixed')}</Text>
    </Screen>
  );
};

export default ProfileScreen;
