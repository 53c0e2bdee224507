import type { Audience } from '@jabstep/shared';
import { showMenu } from '../../lib/menu';

/** Calls `onConfirmed` at once, except that `everyone` first asks the player for their age. */
export function confirmLocationAudience(
  audience: Audience,
  onConfirmed: (audience: Audience) => void,
): void {
  if (audience !== 'everyone') {
    onConfirmed(audience);
    return;
  }
  showMenu({
    title: 'Are you 18 or over?',
    message: 'Any player will see where you are, to about 500 m. Only adults can choose this.',
    options: [{ label: 'I am 18 or over', onPress: () => onConfirmed(audience) }],
  });
}
