import type { ReactNode } from 'react';

export function TournamentList({ header }: { groupId: string; header: ReactNode }) {
  return header;
}
