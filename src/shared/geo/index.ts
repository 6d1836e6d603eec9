export * from './distance.util';
export * from './format.util';
