import {useDatabaseValue} from '../useDatabaseValue.js';
import {listTrainingActivities} from './trainingActivities.js';

export const useTrainingActivities = () => useDatabaseValue(listTrainingActivities);
