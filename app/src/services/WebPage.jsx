import { WebView } from 'react-native-webview';

/**
 * A page that the server sent us to. `onFailure` is called if it cannot be loaded or its process
 * dies. With `media` it may use the camera and microphone that the app was granted.
 */
const WebPage = ({ url, label, media, onMessage, onNavigate, onFailure }) => (
  <WebView
    source={{ uri: url }}
    accessibilityLabel={label}
    incognito
    allowsInlineMediaPlayback={media}
    mediaPlaybackRequiresUserAction={!media}
    mediaCapturePermissionGrantType={media ? 'grantIfSameHostElseDeny' : 'deny'}
    onMessage={onMessage && (({ nativeEvent }) => onMessage(nativeEvent.data))}
    onNavigationStateChange={state => onNavigate?.(state.url)}
    onError={onFailure}
    onHttpError={onFailure}
    onContentProcessDidTerminate={onFailure}
    onRenderProcessGone={onFailure}
  />
);

export default WebPage;
