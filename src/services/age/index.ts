export * from './age';
export * from './evaluation';
export * from './validation';
