export * from './appointments';
export * from './care';
export * from './patients';
export * from './preferences';
export * from './restore';
export * from './treatments';
