export * from './exportLayouts.js';
export {classifyListedSport} from './listRows.js';
export {readActivityListInSteps} from './readActivityList.js';
