import { MINUTE_MS, UserFacingError, type Coordinates } from '@jabstep/shared';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import * as Location from 'expo-location';

const MAX_FIX_AGE_MS = 2 * MINUTE_MS;
const MAX_PRECISE_ERROR_METERS = 50;

interface DeviceLocation {
  /** The exact position. Snap it to the grid before it leaves the phone. */
  position: Coordinates | null;
  /** Whether only the system settings can still grant the permission. */
  isDenied: boolean;
}

async function readDeviceLocation(): Promise<DeviceLocation> {
  const { granted, status, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (!granted)
    return {
      position: null,
      isDenied: status === Location.PermissionStatus.DENIED && !canAskAgain,
    };
  try {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        // Dismissing Android's dialog refocuses the app, which would refetch and show it again.
        mayShowUserSettingsDialog: false,
      }));
    return { position: { lat: coords.latitude, lng: coords.longitude }, isDenied: false };
  } catch (cause) {
    throw new UserFacingError(
      'Your phone could not find its position. Check that location is on.',
      { cause },
    );
  }
}

/** Takes a fresh fix. Resolves to `null` without permission or without enough accuracy. */
export async function requestPrecisePosition(): Promise<Coordinates | null> {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
  return (coords.accuracy ?? 0) <= MAX_PRECISE_ERROR_METERS
    ? { lat: coords.latitude, lng: coords.longitude }
    : null;
}

/** Reads the position if permitted. Only `requestPosition` shows the system prompt. */
export function useDeviceLocation() {
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ['deviceLocation'],
    queryFn: readDeviceLocation,
    subscribed: useIsFocused(),
    meta: { isTransient: true, isSilent: true },
  });

  async function requestPosition(): Promise<Coordinates | null> {
    await Location.requestForegroundPermissionsAsync();
    return (await refetch({ throwOnError: true })).data?.position ?? null;
  }

  return {
    position: data?.position ?? null,
    isDenied: data?.isDenied ?? false,
    isPending,
    error,
    requestPosition,
  };
}
