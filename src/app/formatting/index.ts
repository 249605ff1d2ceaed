export * from './durations';
export * from './labels';
export * from './numbers';
export * from './numberSchemas';
export * from './searchText';
export * from './tagValues';
export * from './times';
export * from './timeZones';
