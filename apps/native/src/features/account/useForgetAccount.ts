import { useCallback } from 'react';
import { useServices } from '../../lib/services';
import { useGameQueue } from '../queue/GameQueueProvider';

/** Returns a function that signs out and also erases the game queue, which a sign-out keeps. */
export function useForgetAccount(): () => Promise<void> {
  const { backend } = useServices();
  const queue = useGameQueue();
  return useCallback(async () => {
    await queue.clear();
    await backend.auth.signOut();
  }, [backend, queue]);
}
