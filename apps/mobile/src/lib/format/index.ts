export * from './dates';
export * from './lists';
export * from './money';
export * from './numbers';
export * from './people';
export * from './tables';
