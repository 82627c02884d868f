import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { useColors } from '../../../theme';

const ROMANIA = { latitude: 45.9, longitude: 25, latitudeDelta: 6, longitudeDelta: 10 };
const A_FEW_BLOCKS = { latitudeDelta: 0.003, longitudeDelta: 0.003 };

const asCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/** On Android a map crashes the app unless the build has a Google Maps key. */
export const canShowMap = () =>
  Platform.OS === 'ios' || Boolean(Constants.expoConfig?.extra?.hasGoogleMapsKey);

/** A map that opens on its `pin`, or else `near` a place. With `onMove`, a tap puts the pin there. */
export function PinMap({ pin, near = pin, onMove, className }) {
  const { t } = useTranslation('tickets');
  const colors = useColors();
  if (!canShowMap()) return null;

  const move = ({ nativeEvent: { coordinate } }) =>
    onMove?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <View className={`overflow-hidden rounded-card bg-sunken ${className}`}>
      <MapView
        accessibilityLabel={t('location.map')}
        initialRegion={near ? { ...asCoordinate(near), ...A_FEW_BLOCKS } : ROMANIA}
        toolbarEnabled={false}
        pitchEnabled={false}
        rotateEnabled={false}
        onPress={move}
        onPoiClick={move}
        style={StyleSheet.absoluteFill}
      >
        {pin && (
          <Marker
            coordinate={asCoordinate(pin)}
            pinColor={colors.brand}
            draggable={Boolean(onMove)}
            onDragEnd={move}
          />
        )}
      </MapView>
    </View>
  );
}
