export {classifyListedSport} from './listRows.js';
export {readActivityListInSteps} from './readActivityList.js';
