export * from '../signals';
export * from './actions';
export * from './model';
export * from './views';
