import {accountEndpoints} from './account.js';
import {authEndpoints} from './auth.js';
import {placesEndpoints} from './places.js';
import {raceLinkEndpoints} from './raceLinks.js';
import {rankingEndpoints} from './ranking.js';
import {sharingEndpoints} from './sharing.js';
import {stravaEndpoints} from './strava.js';
import {syncEndpoints} from './sync.js';
import {systemEndpoints} from './system.js';
import {weatherEndpoints} from './weather.js';

/** Every HTTP endpoint, by domain. */
export const contract = {
  account: accountEndpoints,
  auth: authEndpoints,
  places: placesEndpoints,
  raceLinks: raceLinkEndpoints,
  ranking: rankingEndpoints,
  sharing: sharingEndpoints,
  strava: stravaEndpoints,
  sync: syncEndpoints,
  system: systemEndpoints,
  weather: weatherEndpoints,
};
