import type { CaseKind } from '@jabstep/shared';

// Ids are query parameters because a static export has no dynamic route segments.

export function getCasePath(kind: CaseKind, id: string): string {
  return `/case/?${new URLSearchParams({ kind, id })}`;
}

export function getPlayerPath(id: string): string {
  return `/player/?${new URLSearchParams({ id })}`;
}
