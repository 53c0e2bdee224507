import { avatarPalettes } from '@jabstep/design-tokens';
import { getInitials, type PlayerSummary } from '@jabstep/shared';
import Image from 'next/image';

export function Avatar({ player, size = 44 }: { player: PlayerSummary; size?: number }) {
  if (player.avatarUrl)
    return (
      <Image
        src={player.avatarUrl}
        alt={`Photo of ${player.displayName}`}
        width={size}
        height={size}
        className="shrink-0"
      />
    );

  const idHash = [...player.id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const palette = avatarPalettes[idHash % avatarPalettes.length];
  return (
    <span
      aria-hidden
      className="grid shrink-0 place-items-center border font-display"
      style={{
        width: size,
        height: size,
        fontSize: size / 2,
        background: palette?.fill,
        borderColor: palette?.border,
      }}
    >
      {getInitials(player.displayName)}
    </span>
  );
}
