export * from './raceLinks.js';
export * from './sharedTrack.js';
