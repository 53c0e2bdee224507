import type { LinkTarget } from '@jabstep/shared';
import { createLinkAction, type ScreenProps } from '../../lib/routes';
import { useOwnPlayer } from '../../lib/session';
import { Choices } from '../../ui/Choices';
import { LinkQrCode } from '../../ui/LinkQrCode';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { InviteFriendButton } from '../friends/InviteFriendButton';
import { PlayerBanner } from '../profile/PlayerBanner';
import { PlayerSearch } from '../search/PlayerSearch';
import { Scanner } from './Scanner';

const MODE_LABELS = { show: 'My code', scan: 'Scan' };

export function QrScreen({ route, navigation }: ScreenProps<'Qr'>) {
  const { mode, isPickingOpponent } = route.params;
  const player = useOwnPlayer();

  function openTarget(target: LinkTarget) {
    if (isPickingOpponent && target.kind === 'player') {
      navigation.popTo('LogGame', {
        opponent: { id: target.id, displayName: target.name ?? 'Scanned player' },
      });
    } else {
      navigation.dispatch({ ...createLinkAction(target), type: 'REPLACE' });
    }
  }

  return (
    <Screen title="QR code" footer={mode === 'show' && <InviteFriendButton />}>
      <Choices
        label="Mode"
        options={MODE_LABELS}
        value={mode}
        onChange={(newMode) => navigation.setParams({ mode: newMode })}
      />
      {mode === 'show' ? (
        <>
          <PlayerBanner player={player} profile={player} />
          <LinkQrCode
            label="Your player code"
            target={{ kind: 'player', id: player.id, name: player.displayName }}
            size={256}
          />
          <Text color="dim" isCentered>
            Have your opponent scan this to log a game with you. It works without signal.
          </Text>
        </>
      ) : (
        <PlayerSearch
          onSelect={({ id, displayName }) => openTarget({ kind: 'player', id, name: displayName })}
        >
          <Scanner onScan={openTarget} />
        </PlayerSearch>
      )}
    </Screen>
  );
}
