import { describeError, isFinalRefusal, isServerCrash, type ActionInput } from '@jabstep/shared';
import { createStore } from 'zustand/vanilla';
import { getBackoffDelayMs } from '../../lib/backoff';

const QUEUE_FORMAT_VERSION = 1;
const MAX_SERVER_CRASHES = 3;

export interface QueuedGame {
  input: ActionInput<'logGame'>;
  /** Shown until the server's name for the opponent is known. */
  opponentName: string;
  serverCrashCount: number;
  /** Set once the server has refused the game. The item then stays only as a note. */
  refusalMessage: string | null;
}

interface GameQueueOptions {
  playerId: string;
  storage: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
  };
  sendGame: (input: ActionInput<'logGame'>) => Promise<unknown>;
}

/** A stalled item is skipped until its owner retries or discards it. */
export function isStalled(item: QueuedGame): boolean {
  return item.serverCrashCount >= MAX_SERVER_CRASHES;
}

function parseStoredQueue(json: string | null): QueuedGame[] {
  if (json === null) return [];
  const { version, items } = JSON.parse(json) as { version: number; items: QueuedGame[] };
  if (version !== QUEUE_FORMAT_VERSION)
    throw new Error(`Unsupported game queue version=${version}`);
  return items;
}

/** One account's unsent games. Each is written to disk first, then sent in order, one at a time. */
export class GameQueue {
  readonly store = createStore<QueuedGame[]>(() => []);
  private readonly storageKey: string;
  private lastUpdate: Promise<unknown> = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isRunning = false;
  private isFlushing = false;

  constructor(private readonly options: GameQueueOptions) {
    this.storageKey = `jabstep/gameQueue/${options.playerId}`;
  }

  async start(): Promise<void> {
    this.isRunning = true;
    await this.updateItems((items) => items);
    await this.flush();
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.retryTimer);
  }

  /** Resolves once the game is on disk. It never waits for the network. */
  async enqueue(input: QueuedGame['input'], opponentName: string): Promise<void> {
    const item = { input, opponentName, serverCrashCount: 0, refusalMessage: null };
    await this.updateItems((items) => [
      ...items.filter((other) => other.input.clientId !== input.clientId),
      item,
    ]);
    void this.flush();
  }

  remove(clientId: string): Promise<void> {
    return this.updateItems((items) => items.filter((item) => item.input.clientId !== clientId));
  }

  async retry(clientId: string): Promise<void> {
    await this.updateItem(clientId, { serverCrashCount: 0 });
    await this.flush();
  }

  clear(): Promise<void> {
    return this.updateItems(() => []);
  }

  /** Sends items until none is left or one has to be retried later. */
  async flush(): Promise<void> {
    if (this.isFlushing) return;
    this.isFlushing = true;
    clearTimeout(this.retryTimer);
    try {
      for (let item = this.findNextItem(); item; item = this.findNextItem()) {
        await this.sendItem(item);
        this.failureCount = 0;
      }
    } catch {
      this.failureCount += 1;
      if (this.isRunning)
        this.retryTimer = setTimeout(() => void this.flush(), getBackoffDelayMs(this.failureCount));
    } finally {
      this.isFlushing = false;
    }
  }

  private findNextItem(): QueuedGame | undefined {
    return this.isRunning
      ? this.store.getState().find((item) => !item.refusalMessage && !isStalled(item))
      : undefined;
  }

  /** Rejects if the item has to be sent again. */
  private async sendItem({ input, serverCrashCount }: QueuedGame): Promise<void> {
    try {
      await this.options.sendGame(input);
    } catch (error) {
      if (isFinalRefusal(error))
        return this.updateItem(input.clientId, { refusalMessage: describeError(error) });
      if (isServerCrash(error))
        await this.updateItem(input.clientId, { serverCrashCount: serverCrashCount + 1 });
      throw error;
    }
    await this.remove(input.clientId);
  }

  private updateItem(clientId: string, changes: Partial<QueuedGame>): Promise<void> {
    return this.updateItems((items) =>
      items.map((item) => (item.input.clientId === clientId ? { ...item, ...changes } : item)),
    );
  }

  /** Serializes read-modify-write cycles. The store changes only after the disk has. */
  private updateItems(transform: (items: QueuedGame[]) => QueuedGame[]): Promise<void> {
    const { storage } = this.options;
    const update = this.lastUpdate.then(async () => {
      const items = transform(parseStoredQueue(await storage.getItem(this.storageKey)));
      if (items.length === 0) await storage.removeItem(this.storageKey);
      else
        await storage.setItem(
          this.storageKey,
          JSON.stringify({ version: QUEUE_FORMAT_VERSION, items }),
        );
      this.store.setState(items, true);
    });
    this.lastUpdate = Promise.allSettled([update]);
    return update;
  }
}
