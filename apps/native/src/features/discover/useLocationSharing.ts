import {
  AUDIENCE_LABELS,
  getEnumValues,
  getGridCellCenter,
  getGridCellId,
  snapToGrid,
  UserFacingError,
  type Audience,
} from '@jabstep/shared';
import { useEffect, useEffectEvent } from 'react';
import { useActionCaller, useTask } from '../../lib/data/actions';
import { useDeviceLocation } from '../../lib/location';
import { showMenu } from '../../lib/menu';
import { useServices } from '../../lib/services';
import { useOwnPlayer } from '../../lib/session';
import { confirmLocationAudience } from '../settings/adultConfirmation';

/** Returns a function that explains location use, asks for an audience and then for permission. */
export function useEnableLocation(): () => void {
  const callAction = useActionCaller();
  const { requestPosition } = useDeviceLocation();
  const { mutate: enableLocation } = useTask(async (locationVis: Audience) => {
    const position = await requestPosition();
    if (!position)
      throw new UserFacingError('Location was not allowed, so you see your home city.');
    await callAction('setPrivacy', { locationVis });
    if (locationVis !== 'only_me') await callAction('setLocation', snapToGrid(position));
  });

  return () =>
    showMenu({
      title: 'Who can see you?',
      message:
        'Your location finds players, courts and runs near you. It is rounded to about 500 m before it leaves your phone, and only read while the app is open. With Only me, you can look around and we keep no position.',
      cancelLabel: 'Not now',
      options: getEnumValues(AUDIENCE_LABELS).map((audience) => ({
        label: AUDIENCE_LABELS[audience],
        onPress: () => confirmLocationAudience(audience, enableLocation),
      })),
    });
}

/** Updates the stored location when the phone moves, but only if the player has turned it on. */
export function useSyncStoredLocation(): void {
  const { backend } = useServices();
  const { gridCellId } = useOwnPlayer();
  const { position } = useDeviceLocation();
  const deviceCellId = position && getGridCellId(position);

  // Reacting to the stored cell as well would make two phones on one account overwrite each other.
  const storeCell = useEffectEvent((cellId: string) => {
    if (gridCellId === null || gridCellId === cellId) return;
    // After a failure, the previous position stays until the next move or launch.
    backend.callAction('setLocation', getGridCellCenter(cellId)).catch(() => undefined);
  });
  useEffect(() => {
    if (deviceCellId) storeCell(deviceCellId);
  }, [deviceCellId]);
}
