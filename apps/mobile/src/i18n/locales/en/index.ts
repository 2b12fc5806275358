export * from './auth';
export * from './cards';
export * from './common';
export * from './counter';
export * from './errors';
export * from './home';
export * from './navigation';
export * from './programs';
