const STYLE = { flex: 1, border: 0 };

/** A frame. Messages, errors and navigation are seen only for pages of the preview's own origin. */
export function WebView({
  source: { uri },
  accessibilityLabel,
  onMessage,
  onError,
  onNavigationStateChange,
}) {
  function bridge(frame) {
    if (!frame?.contentDocument) return;
    frame.contentWindow.ReactNativeWebView = {
      postMessage: data => onMessage?.({ nativeEvent: { data } }),
    };
  }
  function loaded({ target: frame }) {
    bridge(frame);
    if (frame.contentDocument) onNavigationStateChange?.({ url: frame.contentDocument.URL });
    else if (uri.startsWith(location.origin)) onError?.({ nativeEvent: { url: uri } });
  }
  return (
    <iframe
      ref={bridge}
      title={accessibilityLabel}
      src={uri}
      allow="camera; microphone; autoplay"
      onLoad={loaded}
      style={STYLE}
    />
  );
}
