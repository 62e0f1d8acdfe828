import { useEffect, useRef } from 'react';
import { View } from 'react-native';

export default function Video({ source, paused, muted, repeat, resizeMode, style, ...events }) {
  const element = useRef();
  useEffect(() => {
    if (paused) element.current.pause();
    // A failure to load also rejects, and is reported through onError.
    else element.current.play().catch(() => {});
  }, [paused, source.uri]);
  return (
    <View style={style}>
      <video
        ref={element}
        aria-hidden
        src={source.uri}
        muted={muted}
        loop={repeat}
        playsInline
        onLoadedData={({ target: { duration } }) => events.onLoad?.({ duration })}
        onTimeUpdate={({ target: { currentTime } }) => events.onProgress?.({ currentTime })}
        onError={({ target: { error } }) => events.onError?.({ error })}
        style={{ width: '100%', height: '100%', objectFit: resizeMode }}
      />
    </View>
  );
}
