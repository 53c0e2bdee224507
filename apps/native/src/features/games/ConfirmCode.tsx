import { Column } from '../../ui/Layout';
import { LinkQrCode } from '../../ui/LinkQrCode';
import { Text } from '../../ui/Text';

export function ConfirmCode({ gameId, opponentName }: { gameId: string; opponentName: string }) {
  return (
    <Column gap="md">
      <LinkQrCode label="Confirmation code" target={{ kind: 'game', id: gameId }} size={200} />
      <Text color="dim" isCentered>
        {opponentName} can scan this to confirm on the spot.
      </Text>
    </Column>
  );
}
