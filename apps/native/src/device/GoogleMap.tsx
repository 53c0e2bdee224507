import { applyOpacity, colors } from '@jabstep/design-tokens';
import type { Coordinates } from '@jabstep/shared';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Circle,
  Marker,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapStyleElement,
  type Region,
} from 'react-native-maps';
import type { MapMarker, MapProps, MapRegion } from '../lib/services';

const MARKER_RENDER_MS = 500;

const DARK_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: colors.panel }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.dim }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.page }] },
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.raised }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.line }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
];

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToRegion(region: MapRegion): Region {
  return {
    ...convertToLatLng(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}

function PinMarker({ marker }: { marker: MapMarker }) {
  // Google Maps rasterizes a tracked marker on every frame, so tracking stops after the first draw.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_RENDER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={convertToLatLng(marker.location)}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={isTracking}
      accessibilityLabel={marker.label}
      onPress={marker.onPress}
    >
      {marker.content}
    </Marker>
  );
}

/**
 * Keeps existing markers in order and puts new ones last. On Android, react-native-maps 1.27
 * overwrites a marker when another is inserted before it. Remove this with version 1.29.11 or later.
 */
function useAppendOnlyOrder(markers: MapMarker[]): MapMarker[] {
  const [previousIds, setPreviousIds] = useState<string[]>([]);
  const markersById = new Map(markers.map((marker) => [marker.id, marker]));
  const orderedIds = [
    ...new Set([...previousIds.filter((id) => markersById.has(id)), ...markersById.keys()]),
  ];
  if (orderedIds.join() !== previousIds.join()) setPreviousIds(orderedIds);
  return orderedIds.flatMap((id) => markersById.get(id) ?? []);
}

export function GoogleMap({ targetRegion, markers, circle, onRegionChange, onPress }: MapProps) {
  const mapRef = useRef<MapView>(null);
  const orderedMarkers = useAppendOnlyOrder(markers);
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(convertToRegion(targetRegion));
  }, [isReady, targetRegion]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      customMapStyle={DARK_MAP_STYLE}
      initialRegion={convertToRegion(targetRegion)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) =>
        onRegionChange?.({
          lat: region.latitude,
          lng: region.longitude,
          latDelta: region.latitudeDelta,
          lngDelta: region.longitudeDelta,
        })
      }
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {circle && (
        <Circle
          center={convertToLatLng(circle.center)}
          radius={circle.radiusKm * 1000}
          strokeColor={applyOpacity('action', 0.4)}
          fillColor={applyOpacity('action', 0.06)}
        />
      )}
      {orderedMarkers.map((marker) => (
        <PinMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
