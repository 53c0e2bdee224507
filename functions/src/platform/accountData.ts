/** One domain's share of data export and account deletion. */
export interface AccountDataProvider {
  /** Returns named sections of the export file. They must reveal nothing private about others. */
  exportData(playerId: string): Promise<Record<string, unknown>>;
  /** Must be idempotent: an interrupted deletion runs again from the start. */
  deleteData(playerId: string, now: Date): Promise<void>;
}
