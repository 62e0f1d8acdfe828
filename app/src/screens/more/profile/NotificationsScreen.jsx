import { useApiList } from '../../../api/queries';
import IconButton from '../../../components/common/IconButton';
import ListScreen from '../../../components/common/ListScreen';
import Row from '../../../components/common/Row';
import Text from '../../../components/common/Text';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import { linkOf } from '../../shell/notifications';
import { TOPIC_MARKS } from './topics';

const NotificationRow = ({ notification }) => {
  const { date, local } = useText();
  const { topic, link, memberId, createdAt } = notification;
  const member = useFamily().memberOf(memberId);
  const about = member && member.relation !== 'self' && local(member, 'fullName');
  return (
    <Row
      {...(TOPIC_MARKS[topic] ?? TOPIC_MARKS.account)}
      title={local(notification, 'title')}
      subtitle={local(notification, 'body')}
      onPress={link ? () => openLink(linkOf(notification)) : undefined}
    >
      <Text variant="caption" color="muted">
        {[about, date(createdAt, 'dateTime')].filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
};

const NotificationsScreen = () => {
  const { t } = useText();
  const openSettings = () => openLink('rafiq://settings');
  return (
    <ListScreen
      title={t('inbox.title')}
      actions={<IconButton icon="cog-outline" label={t('settings.title')} onPress={openSettings} />}
      query={useApiList('/notifications')}
      renderItem={notification => <NotificationRow notification={notification} />}
      empty={{ icon: 'bell-outline', title: t('inbox.none'), hint: t('inbox.noneHint') }}
    />
  );
};

export default NotificationsScreen;
