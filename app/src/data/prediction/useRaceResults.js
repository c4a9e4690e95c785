import {useEffect} from 'react';
import {useRuntime} from '../contexts.js';
import {useDatabaseValue} from '../useDatabaseValue.js';
import {loadRaceActivities} from './loadRaceActivities.js';
import {listRaceResults} from './raceResults.js';

export function useRaceResults() {
  const {database, services} = useRuntime();
  const results = useDatabaseValue(listRaceResults);
  useEffect(() => {
    // A result without a saved prediction calibrates from activities that launch may not have loaded.
    const races = results.filter(result => !result.prediction).map(result => result.race);
    // After a failed read such a result does not calibrate, until the next screen reads again.
    loadRaceActivities(database, races).catch(
      services.logger.createErrorHandler('prediction:loadActivities'),
    );
  }, [database, services, results]);
  return results;
}
