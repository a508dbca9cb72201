export * from './logo';
export * from './rules';
export * from './settings';
