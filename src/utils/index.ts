export * from './calendar';
export * from './failures';
export * from './json';
