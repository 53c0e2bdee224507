import type { ActionDefinitions } from '../contract/definition';

export const moderationActions = {} satisfies ActionDefinitions;
