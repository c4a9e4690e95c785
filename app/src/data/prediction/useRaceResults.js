import {useDatabaseValue} from '../useDatabaseValue.js';
import {listRaceResults} from './raceResults.js';

export const useRaceResults = () => useDatabaseValue(listRaceResults);
