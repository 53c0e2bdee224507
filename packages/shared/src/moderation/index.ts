export * from './actions';
export * from './model';
export * from './views';
