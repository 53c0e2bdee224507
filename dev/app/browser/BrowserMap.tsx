import { applyOpacity, colors } from '@jabstep/design-tokens';
import { KM_PER_DEGREE, type Coordinates } from '@jabstep/shared';
import { useEffect, useRef, useState, type MouseEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapProps } from '../../../apps/native/src/lib/services';
import { IconButton } from '../../../apps/native/src/ui/Button';
import { Touchable } from '../../../apps/native/src/ui/Touchable';

const GRID_LINE = `${colors.raised} 0 2px, transparent 2px 56px`;
const SURFACE_STYLE = {
  position: 'absolute',
  inset: 0,
  cursor: 'grab',
  touchAction: 'none',
  background: `repeating-linear-gradient(12deg, ${GRID_LINE}), repeating-linear-gradient(102deg, ${GRID_LINE})`,
} as const;

/** A map without tiles. It pans by dragging, zooms by buttons, and draws the app's own markers. */
export function BrowserMap({ targetRegion, markers, circle, onRegionChange, onPress }: MapProps) {
  const [height, setHeight] = useState(1);
  const [region, setRegion] = useState(targetRegion);
  const [appliedTarget, setAppliedTarget] = useState(targetRegion);
  const hasDragged = useRef(false);
  if (appliedTarget !== targetRegion) {
    setAppliedTarget(targetRegion);
    setRegion(targetRegion);
  }
  useEffect(() => onRegionChange?.(region), [onRegionChange, region]);

  const pixelsPerLat = height / region.latDelta;
  const pixelsPerLng = height / region.lngDelta;

  function getPositionStyle({ lat, lng }: Coordinates) {
    return {
      position: 'absolute',
      translate: '-50% -50%',
      left: `calc(50% + ${(lng - region.lng) * pixelsPerLng}px)`,
      top: `calc(50% - ${(lat - region.lat) * pixelsPerLat}px)`,
    } as const;
  }

  function panMap({ buttons, movementX, movementY }: MouseEvent) {
    if (buttons !== 1) return;
    hasDragged.current = true;
    setRegion((current) => ({
      ...current,
      lat: current.lat + movementY / pixelsPerLat,
      lng: current.lng - movementX / pixelsPerLng,
    }));
  }

  function handleClick({ nativeEvent, currentTarget }: MouseEvent) {
    if (!hasDragged.current)
      onPress?.({
        lat: region.lat - (nativeEvent.offsetY - height / 2) / pixelsPerLat,
        lng: region.lng + (nativeEvent.offsetX - currentTarget.clientWidth / 2) / pixelsPerLng,
      });
    hasDragged.current = false;
  }

  function scaleRegion(factor: number) {
    setRegion({
      ...region,
      latDelta: region.latDelta * factor,
      lngDelta: region.lngDelta * factor,
    });
  }

  const circleDiameter = circle && (2 * circle.radiusKm * pixelsPerLat) / KM_PER_DEGREE;
  return (
    <View
      role="group"
      aria-label="Map"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || 1)}
    >
      <div style={SURFACE_STYLE} onPointerMove={panMap} onClick={handleClick} />
      {circle && (
        <div
          style={{
            ...getPositionStyle(circle.center),
            width: circleDiameter,
            height: circleDiameter,
            borderRadius: '50%',
            pointerEvents: 'none',
            border: `1px dashed ${colors.actionLine}`,
            background: applyOpacity('action', 0.06),
          }}
        />
      )}
      {markers.map(({ id, location, label, content, onPress: onMarkerPress }) => (
        <div key={id} style={getPositionStyle(location)}>
          {onMarkerPress ? (
            <Touchable label={label} onPress={onMarkerPress}>
              {content}
            </Touchable>
          ) : (
            content
          )}
        </div>
      ))}
      <View style={styles.zoomButtons}>
        <IconButton icon="plus" label="Zoom in" onPress={() => scaleRegion(0.5)} />
        <IconButton icon="minus" label="Zoom out" onPress={() => scaleRegion(2)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  zoomButtons: { position: 'absolute', right: 0, bottom: 0, backgroundColor: colors.raised },
});
