export * from './dates';
export * from './labels';
export * from './numbers';
export * from './parsers';
export * from './text';
