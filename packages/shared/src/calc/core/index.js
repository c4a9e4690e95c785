export * from './effort.js';
export * from './geo.js';
export * from './localDates.js';
export * from './math.js';
export * from './raceTime.js';
export * from './steps.js';
export * from './typedInput.js';
export * from './units.js';
