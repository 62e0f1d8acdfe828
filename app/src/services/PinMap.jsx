import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { settings } from '../settings';
import { colors } from '../styles/tokens';

const MARGIN = 1.4;
const NARROWEST = 0.02;

/** Android's map needs a key; iOS uses Apple's. */
export const hasMap = () => Platform.OS !== 'android' || settings.hasAndroidMapsKey;

function span(values) {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return [(least + most) / 2, Math.max(NARROWEST, (most - least) * MARGIN)];
}

function regionAround(points) {
  const [latitude, latitudeDelta] = span(points.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = span(points.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

/** A map of `pins` (`{ id, lat, lng, title, description }`) that opens around the points in `focus`. */
const PinMap = ({ pins, focus, showsUser, onOpen }) => {
  const region = regionAround(focus);
  return (
    <MapView
      key={JSON.stringify(region)}
      initialRegion={region}
      showsUserLocation={showsUser}
      style={styles.map}
    >
      {pins.map(({ id, lat, lng, title, description }) => (
        <Marker
          key={id}
          coordinate={{ latitude: lat, longitude: lng }}
          title={title}
          description={description}
          pinColor={colors.primary}
          onCalloutPress={() => onOpen(id)}
        />
      ))}
    </MapView>
  );
};

const styles = StyleSheet.create({ map: { flex: 1 } });

export default PinMap;
