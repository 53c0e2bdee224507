import { join } from 'node:path';

export const ROOT_DIRECTORY = join(import.meta.dirname, '../..');

export function resolveFromRoot(...segments: string[]): string {
  return join(ROOT_DIRECTORY, ...segments);
}
