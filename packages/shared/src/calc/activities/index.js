export {buildGpxDocument} from './buildGpxDocument.js';
export {classifyRunKind} from './classifyActivity.js';
export {groupActivities} from './groupActivities.js';
