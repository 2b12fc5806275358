export * from './dates';
export * from './lists';
export * from './numbers';
export * from './people';
