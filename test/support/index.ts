export * from './app';
export * from './device';
export * from './payloads';
export * from './text-scan';
