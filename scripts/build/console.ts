import type { ReleaseSettings } from './settings';

export async function buildConsole(_settings: ReleaseSettings): Promise<void> {}
