export * from './auth';
export * from './chat';
export * from './outbox';
export * from './plan';
export * from './primitives';
export * from './records';
export * from './takeovers';
