export * from './actions';
export * from './ladder';
export * from './model';
export * from './progress';
export * from './slots';
export * from './standings';
