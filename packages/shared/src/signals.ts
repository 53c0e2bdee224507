export const SIGNAL_LABELS = {
  feeders: 'Feeders',
  maxed_pair: 'Maxed pair',
  volume: 'Volume',
  dodged_losses: 'Dodged losses',
} as const;
export type SignalKind = keyof typeof SIGNAL_LABELS;

/** The `signals/{id}` document: a pattern that a moderator should look at. It punishes nobody. */
export interface Signal {
  id: string;
  playerId: string;
  kind: SignalKind;
  /** One sentence of figures. It holds no names, so a deletion does not have to rewrite it. */
  evidence: string;
  relatedPlayerIds: string[];
  status: 'open' | 'closed';
  createdAt: Date;
  resolvedAt: Date | null;
}
