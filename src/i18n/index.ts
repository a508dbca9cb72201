export * from './formatters';
export * from './instance';
