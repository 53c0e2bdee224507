import { describeError } from '@jabstep/shared';
import { useDeviceLocation } from '../../lib/location';
import { useServices } from '../../lib/services';
import { useOwnPlayer } from '../../lib/session';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { useEnableLocation } from './useLocationSharing';

/** Shown above a home-city list while the phone's position is unavailable. */
export function LocationPrompt() {
  const { device } = useServices();
  const { homeCity } = useOwnPlayer();
  const { isDenied, error } = useDeviceLocation();
  const enableLocation = useEnableLocation();
  const permissionMessage = isDenied
    ? "Location is off for Jabstep. Allow it in your phone's settings to see what is near you."
    : 'Turn on location to see what is near you.';
  return (
    <Panel>
      <Text variant="label" color="ball">
        Showing {homeCity}
      </Text>
      <Text color="dim">{error ? describeError(error) : permissionMessage}</Text>
      {isDenied ? (
        <Button
          label="Open settings"
          variant="outline"
          size="small"
          onPress={() => void device.openSettings()}
        />
      ) : (
        <Button
          label="Enable location"
          icon="crosshairs-gps"
          variant="outline"
          size="small"
          onPress={enableLocation}
        />
      )}
    </Panel>
  );
}
