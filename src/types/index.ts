export type * from './camera';
export type * from './document';
export type * from './history';
export type * from './platform';
export type * from './settings';
