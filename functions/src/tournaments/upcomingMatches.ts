import type { UpcomingMatch } from '@jabstep/shared';
import type { Viewer } from '../privacy/viewer';

export async function listUpcomingMatches(
  _viewer: Viewer,
  _options: { limit: number; opponentId?: string },
  _now: Date,
): Promise<UpcomingMatch[]> {
  return [];
}
