export * from './dateFormatters.js';
export * from './formatCsv.js';
export * from './palette.js';
export * from './quantityFormatters.js';
export {UNIT_SYMBOLS} from './symbols.js';
