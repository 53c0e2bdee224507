export * from './lifecycle';
export * from './matches';
export * from './views';
export { withdrawFromTournament } from './withdrawal';
