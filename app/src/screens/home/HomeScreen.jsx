import { refreshShown, useApi } from '../../api/queries';
import { isLive } from '../../api/socket';
import Loaded from '../../components/common/Loaded';
import Screen from '../../components/common/Screen';
import Slot from '../../components/common/Slot';
import Stack from '../../components/common/Stack';
import { useFamily } from '../../hooks/useFamily';
import { useText } from '../../hooks/useText';

const HomeScreen = () => {
  const { t, local } = useText();
  const { members, member } = useFamily();
  const query = useApi('/home', { memberId: member.id });
  const [name] = local(members[0], 'fullName').match(/^(عبد )?\S+/);
  const onPull = () => (isLive() ? query.refetch() : refreshShown());
  return (
    <Screen title={t('home.greeting', { name })} switcher query={query} onPull={onPull}>
      <Slot name="homeTop" member={member} home={query.data} />
      <Loaded query={query}>
        {home => (
          <>
            <Slot name="homeCard" member={member} home={home} />
            <Stack row wrap align="stretch" gap={10}>
              <Slot name="homeStats" member={member} home={home} />
            </Stack>
            <Slot name="home" member={member} home={home} />
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default HomeScreen;
