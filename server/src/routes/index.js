import {accountRoutes} from './account.js';
import {authRoutes} from './auth.js';
import {placesRoutes} from './places.js';
import {raceLinkRoutes} from './raceLinks.js';
import {rankingRoutes} from './ranking.js';
import {sharingRoutes} from './sharing.js';
import {stravaRoutes} from './strava.js';
import {syncRoutes} from './sync.js';
import {systemRoutes} from './system.js';
import {weatherRoutes} from './weather.js';

export const routes = [
  ...accountRoutes,
  ...authRoutes,
  ...placesRoutes,
  ...raceLinkRoutes,
  ...rankingRoutes,
  ...sharingRoutes,
  ...stravaRoutes,
  ...syncRoutes,
  ...systemRoutes,
  ...weatherRoutes,
];
