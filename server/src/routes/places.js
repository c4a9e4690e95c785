import {placesEndpoints} from '@ridgepace/shared';
import {searchPlaces} from '../services/places/searchPlaces.js';
import {resolveTimeZone} from '../services/places/timeZones.js';

export const placesRoutes = [
  {
    endpoint: placesEndpoints.searchPlaces,
    handleRequest: ({query}) => searchPlaces(query.text, query),
  },
  {endpoint: placesEndpoints.resolveTimeZone, handleRequest: ({query}) => resolveTimeZone(query)},
];
