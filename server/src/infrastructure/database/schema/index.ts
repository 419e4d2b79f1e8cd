export * from './accounts';
export * from './cities';
export * from './items';
export * from './libraries';
export * from './matching';
export * from './safety';
