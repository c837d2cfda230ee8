export * from './duas';
export * from './explore';
export * from './iqra';
export * from './manasik';
export * from './qibla';
export * from './quran';
export * from './recitation';
