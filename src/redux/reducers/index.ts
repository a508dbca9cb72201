export * from './check-slice';
export * from './settings-slice';
