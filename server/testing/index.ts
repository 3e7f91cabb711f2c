export * from './cleanUp';
export * from './client';
export * from './gateway';
export * from './items';
export * from './plan';
export * from './store';
export * from './socket';
export * from './takeover';
