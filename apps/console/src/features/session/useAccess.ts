import { onAuthStateChanged, type User } from 'firebase/auth';
import { doc, onSnapshot, type Unsubscribe } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { getFirebaseClients } from '../../lib/firebase';

type Access = 'checking' | 'signed_out' | 'unreachable' | 'denied' | 'granted';

/** Listens to the sign-in and to `moderators/{uid}`, so a revocation applies without a reload. */
export function useAccess(): Access {
  const [access, setAccess] = useState<Access>('checking');

  useEffect(() => {
    const { auth, firestore } = getFirebaseClients();
    let unsubscribeFromRole: Unsubscribe | undefined;

    function subscribeToRole(user: User): Unsubscribe {
      return onSnapshot(
        doc(firestore, 'moderators', user.uid),
        { includeMetadataChanges: true },
        (snapshot) => {
          // Offline, Firestore reports a document that it never read as missing.
          if (snapshot.exists()) setAccess('granted');
          else setAccess(snapshot.metadata.fromCache ? 'unreachable' : 'denied');
        },
        () => setAccess('unreachable'),
      );
    }

    const unsubscribeFromAuth = onAuthStateChanged(auth, (user) => {
      unsubscribeFromRole?.();
      setAccess(user ? 'checking' : 'signed_out');
      unsubscribeFromRole = user ? subscribeToRole(user) : undefined;
    });
    return () => {
      unsubscribeFromAuth();
      unsubscribeFromRole?.();
    };
  }, []);

  return access;
}
