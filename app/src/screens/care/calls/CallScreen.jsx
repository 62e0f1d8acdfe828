import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { sendNow } from '../../../api/client';
import PermissionNotice from '../../../components/common/PermissionNotice';
import Screen from '../../../components/common/Screen';
import { useText } from '../../../hooks/useText';
import { askPermission } from '../../../services/permissions';
import WebPage from '../../../services/WebPage';
import { colors } from '../../../styles/tokens';
import CallFailed from './components/CallFailed';
import EmergencyButton from './components/EmergencyButton';
import Stage from './components/Stage';
import { useSessionUrl } from './useSessionUrl';

const ignore = () => {};

/**
 * The call of the record at `path`. `callback` is what the callback offered is about, if it
 * fails. An `urgent` call ends its session on hanging up.
 */
const CallScreen = ({ navigation, route: { params } }) => {
  const { path, callback, urgent } = params;
  const { t } = useText();
  const { session, error, state, fail, retry } = useSessionUrl(async () => {
    // The URL is short-lived, so it is asked for after the member has answered the prompts.
    const microphone = await askPermission('microphone');
    const camera = microphone && (await askPermission('camera'));
    return { ...(microphone && (await sendNow(`${path}/join`))), microphone, camera };
  });

  function onMessage(outcome) {
    const over = outcome === 'hungUp' || outcome === 'ended';
    if (!over || !navigation.isFocused()) return fail();
    // If this is lost, the clinician's own end closes the session.
    if (urgent && outcome === 'hungUp') sendNow(`${path}/end`).catch(ignore);
    return navigation.goBack();
  }

  return (
    <Screen title={t('call.title')} scroll={state !== 'live'} footer={<EmergencyButton small />}>
      {state === 'live' && (
        <View style={styles.call}>
          {!session.camera && <PermissionNotice message={t('call.cameraDenied')} />}
          <WebPage
            media
            url={session.url}
            label={t('call.title')}
            onMessage={onMessage}
            onFailure={fail}
          />
        </View>
      )}
      {state === 'asking' && (
        <Stage
          badge={<ActivityIndicator size="large" color={colors.white} />}
          title={t('call.connecting')}
        />
      )}
      {state === 'failed' && (
        <CallFailed
          title={t('call.failed')}
          message={error?.message}
          onRetry={retry}
          about={{ ...callback, replace: true }}
        >
          {session?.microphone === false && (
            <PermissionNotice message={t('call.microphoneDenied')} />
          )}
        </CallFailed>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ call: { flex: 1, backgroundColor: colors.call } });

export default CallScreen;
