import { v5 as createNameBasedUuid } from 'uuid';

const ID_NAMESPACE = '6f1d3c1e-52b7-4c0a-9d53-8a7e4b2f0c19';

/** Returns the same UUID for the same `parts`, which may be arbitrary text. */
export function deriveId(...parts: string[]): string {
  return createNameBasedUuid(JSON.stringify(parts), ID_NAMESPACE);
}

/** A repeated delivery finds the first game, and the phone knows the id while still offline. */
export function deriveGameId(reporterId: string, clientId: string): string {
  return deriveId('game', reporterId, clientId);
}
