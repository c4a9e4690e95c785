// The English unit symbols of the app, the web pages and the crew sheet.

/** By the profile's `units`, then by quantity. */
export const UNIT_SYMBOLS = {
  km: {
    distance: 'km',
    elevation: 'm',
    pace: '/km',
    speed: 'km/h',
    temperature: '°C',
    volume: 'ml',
    largeVolume: 'L',
  },
  mi: {
    distance: 'mi',
    elevation: 'ft',
    pace: '/mi',
    speed: 'mph',
    temperature: '°F',
    volume: 'fl\u00a0oz',
  },
};

export const DURATION_SYMBOLS = {hours: 'h', minutes: 'min', seconds: 's'};

export const DAY_PERIOD_SYMBOLS = {beforeNoon: 'am', afterNoon: 'pm'};
