import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { createContext, useEffect, useState } from 'react';
import type { Player, Serialized } from '@jabstep/shared';
import type { Session } from './backend/types';
import { setCacheOwner } from './data/cachePersistence';
import { useRequiredContext } from './requiredContext';
import { useServices } from './services';

const SESSION_STORAGE_KEY = 'jabstep/session/v1';

export const SessionContext = createContext<Session | null>(null);
export const OwnPlayerContext = createContext<Serialized<Player> | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useOwnPlayer(): Serialized<Player> {
  return useRequiredContext(OwnPlayerContext, 'OwnPlayerContext');
}

/**
 * Returns the session, `null` if signed out, or `undefined` while unknown. Firebase reports a
 * restored user only after a network call, so a stored copy stands in until then.
 */
export function useRestoredSession(): Session | null | undefined {
  const { backend, device } = useServices();
  const [storedSession, setStoredSession] = useState<Session>();
  const [verifiedSession, setVerifiedSession] = useState<Session | null>();

  useEffect(() => {
    void AsyncStorage.getItem(SESSION_STORAGE_KEY).then((json) => {
      if (json) setStoredSession(JSON.parse(json) as Session);
    });
    return backend.auth.watchSession(setVerifiedSession);
  }, [backend]);

  const session = verifiedSession === undefined ? storedSession : verifiedSession;

  useEffect(() => {
    if (session === undefined) return;
    void setCacheOwner(session?.uid ?? null);
    if (session) {
      void AsyncStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
    } else {
      void AsyncStorage.removeItem(SESSION_STORAGE_KEY);
      void Image.clearDiskCache();
      device.shareSheet.deleteDataExport();
    }
  }, [session, device]);

  return session;
}
