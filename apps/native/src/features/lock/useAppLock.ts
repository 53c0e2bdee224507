import { MINUTE_MS } from '@jabstep/shared';
import { useCallback, useEffect, useState } from 'react';
import { AppState, BackHandler, Keyboard, Platform } from 'react-native';
import { useServices, type DeviceLock } from '../../lib/services';

const RELOCK_AFTER_MS = MINUTE_MS;

/** A device without a biometric or a passcode passes, so that nobody is locked out. */
async function verifyOwner(deviceLock: DeviceLock): Promise<boolean> {
  return !(await deviceLock.isEnrolled()) || deviceLock.authenticate();
}

export function useAppLock(isEnabled: boolean | undefined) {
  const { deviceLock } = useServices().device;
  const [isUnlocked, setIsUnlocked] = useState(false);
  const [isInForeground, setIsInForeground] = useState(true);
  // Turning the setting on must not lock the session in which it was turned on.
  if (isEnabled === false && !isUnlocked) setIsUnlocked(true);
  const isLocked = isEnabled === true && !isUnlocked;

  const requestUnlock = useCallback(
    () => verifyOwner(deviceLock).then(setIsUnlocked),
    [deviceLock],
  );

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    void requestUnlock();
    if (Platform.OS !== 'android') return;
    // The back button must not navigate the screens behind the lock.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked, requestUnlock]);

  useEffect(() => {
    let backgroundedAtMs: number | null = null;
    const subscription = AppState.addEventListener('change', (state) => {
      setIsInForeground(state === 'active');
      if (state === 'background') backgroundedAtMs = Date.now();
      if (state !== 'active' || backgroundedAtMs === null) return;
      // The absolute value also locks if the clock was set back in the meantime.
      if (Math.abs(Date.now() - backgroundedAtMs) >= RELOCK_AFTER_MS) setIsUnlocked(false);
      backgroundedAtMs = null;
    });
    return () => subscription.remove();
  }, []);

  // Covering an inactive app keeps its content out of the app switcher.
  return {
    isLocked,
    isCovered: isLocked || (isEnabled === true && !isInForeground),
    requestUnlock,
  };
}
