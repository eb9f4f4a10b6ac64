export * from './messages';
export * from './recordVersion';
export * from './syncRecord';
