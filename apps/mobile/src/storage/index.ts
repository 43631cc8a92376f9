export * from './createRecordStore';
export * from './createValueStore';
export * from './storedFormat';
