import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useActionCaller } from '../../lib/data/actions';
import { useIsReconnecting } from '../../lib/data/connection';
import { useRequiredContext } from '../../lib/requiredContext';
import { useServices } from '../../lib/services';
import { useSession } from '../../lib/session';
import { GameQueue, type QueuedGame } from './gameQueue';

const GameQueueContext = createContext<GameQueue | null>(null);

export function useGameQueue(): GameQueue {
  return useRequiredContext(GameQueueContext, 'GameQueueContext');
}

export function useQueuedGames(): QueuedGame[] {
  return useStore(useGameQueue().store);
}

export function GameQueueProvider({ children }: { children: ReactNode }) {
  const { uid } = useSession();
  const { crashReporter } = useServices();
  const callAction = useActionCaller();
  const isReconnecting = useIsReconnecting();
  const [queue] = useState(
    () =>
      new GameQueue({
        playerId: uid,
        storage: AsyncStorage,
        sendGame: (input) => callAction('logGame', input),
      }),
  );

  useEffect(() => {
    queue.start().catch((error: unknown) => crashReporter.report(error));
    const flushIf = (isReady: boolean) => void (isReady && queue.flush());
    const unsubscribeOnline = onlineManager.subscribe(flushIf);
    const unsubscribeFocus = focusManager.subscribe(flushIf);
    return () => {
      unsubscribeOnline();
      unsubscribeFocus();
      queue.stop();
    };
  }, [queue, crashReporter]);

  useEffect(() => {
    if (!isReconnecting) void queue.flush();
  }, [queue, isReconnecting]);

  return <GameQueueContext value={queue}>{children}</GameQueueContext>;
}
