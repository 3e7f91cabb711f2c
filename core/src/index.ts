export * from './assignment/contentHash';
export * from './assignment/record';
export * from './assignment/strokesSvg';
export * from './chatClose';
export * from './limits';
export * from './snapshotFaults';
export * from './time/durations';
export * from './time/instant';
export * from './vocabulary';
// Types only: the schemas would bring zod into the phone's bundle.
export type * from './wire';
