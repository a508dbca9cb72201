export * from './app';
export * from './device';
export * from './payloads';
