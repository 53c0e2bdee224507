import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../lib/services';
import { useSession } from '../../lib/session';

export function useRegisterNotifier(): void {
  const { notifier } = useServices();
  const { uid } = useSession();
  const queryClient = useQueryClient();
  useEffect(() => notifier.register(uid), [notifier, uid]);
  // A notification means that someone else changed data that may be on screen.
  useEffect(
    () => notifier.onMessage(() => void queryClient.invalidateQueries({ queryKey: ['action'] })),
    [notifier, queryClient],
  );
}
