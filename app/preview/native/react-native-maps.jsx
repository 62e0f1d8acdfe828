import { createContext, use } from 'react';
import { View } from 'react-native';

const Region = createContext();
const GRID = '#d5dde8 1px, transparent 1px';
const GROUND = {
  position: 'absolute',
  inset: 0,
  overflow: 'hidden',
  background: `linear-gradient(${GRID}), linear-gradient(90deg, ${GRID}), #e9eef5`,
  backgroundSize: '48px 48px',
};
const PIN = {
  position: 'absolute',
  width: 96,
  minHeight: 44,
  margin: '-8px -48px',
  padding: 0,
  border: 0,
  background: 'none',
  font: '600 12px system-ui',
};
const DOT = { display: 'block', width: 16, height: 16, margin: 'auto', borderRadius: 8 };

/** Its callout is always open, so one press is `onCalloutPress`. */
export function Marker({ coordinate, title, pinColor, onCalloutPress }) {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = use(Region);
  const place = {
    top: `${50 - (100 * (coordinate.latitude - latitude)) / latitudeDelta}%`,
    left: `${50 + (100 * (coordinate.longitude - longitude)) / longitudeDelta}%`,
  };
  return (
    <button onClick={onCalloutPress} style={{ ...PIN, ...place }}>
      <span style={{ ...DOT, background: pinColor }} />
      {title}
    </button>
  );
}

/** Places markers on a bare grid: the preview fetches no map tiles. */
export default function MapView({ initialRegion, style, children }) {
  return (
    <View style={style}>
      <div style={GROUND}>
        <Region value={initialRegion}>{children}</Region>
      </div>
    </View>
  );
}
