import { beforeAll } from 'vitest';

// Each worker gets a project of its own, which no trigger watches and no other worker writes to.
const projectId = `demo-jabstep-worker-${process.env.VITEST_POOL_ID}`;
process.env.JABSTEP_PROJECT_ID = projectId;
const { clearDatabase } = await import('./database');

beforeAll(clearDatabase);
