export * from './confirmation';
export * from './date-reading';
export * from './input-mask';
