/**
 * Replaces the newest part of `history` with `liveWindow`. Both are ordered newest first. If they do
 * not overlap, messages are missing in between, so the history restarts from `liveWindow`.
 */
export function mergeLiveWindow<Message extends { id: string }>(
  history: Message[],
  liveWindow: Message[],
): Message[] {
  const oldestLiveId = liveWindow.at(-1)?.id;
  const overlapIndex = history.findIndex(({ id }) => id === oldestLiveId);
  return overlapIndex === -1 ? liveWindow : [...liveWindow, ...history.slice(overlapIndex + 1)];
}
