import type { Supervisor } from './supervisor';

export async function startConsoleDevServer(_supervisor: Supervisor): Promise<void> {}

export async function exportAndServeConsole(_supervisor: Supervisor): Promise<void> {}
