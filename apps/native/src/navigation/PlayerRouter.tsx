import type { Player, Serialized } from '@jabstep/shared';
import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForgetAccount } from '../features/account/useForgetAccount';
import { useLatestGames } from '../features/games/gamesApi';
import { AppLock } from '../features/lock/AppLock';
import { useLiveDocument } from '../lib/data/live';
import { OwnPlayerContext, useSession } from '../lib/session';
import { RootStack, type Stage } from './RootStack';

function selectStage(player: Serialized<Player> | null | undefined): Stage {
  if (player === null) return 'CreatePlayer';
  if (player?.status === 'active') return 'Tabs';
  return player?.status === 'suspended' ? 'Suspended' : 'LoadingPlayer';
}

export function PlayerRouter() {
  const { data: player } = useLiveDocument<Player>(`players/${useSession().uid}`);
  // Subscribing alongside the player saves Home a round trip at first sign-in.
  useLatestGames();
  const isRestoring = useIsRestoring();
  const forgetAccount = useForgetAccount();
  const isDeleted = player?.status === 'deleted';

  useEffect(() => {
    if (isDeleted) void forgetAccount();
  }, [isDeleted, forgetAccount]);

  if (isRestoring) return null;
  return (
    <OwnPlayerContext value={player ?? null}>
      <AppLock isEnabled={player?.faceUnlock}>
        <RootStack stage={selectStage(player)} />
      </AppLock>
    </OwnPlayerContext>
  );
}
