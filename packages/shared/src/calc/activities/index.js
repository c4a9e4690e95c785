export * from './activityEdits.js';
export {
  computeActivityEffortPace,
  computeActivityPace,
  listActivitySplitsInSteps,
} from './activityPace.js';
export {buildGpxDocument, buildGpxDocumentInSteps} from './buildGpxDocument.js';
export {classifyRunKind} from './classifyActivity.js';
export {groupActivities} from './groupActivities.js';
export * from './importedActivities.js';
export {hasSimilarDistance} from './matchActivities.js';
export {hasMember, isFromFile, listMembers, listSeparateIds} from './mergeActivities.js';
export {applyRaceElevation} from './raceElevation.js';
export {regroupActivities} from './regroupActivities.js';
export {summarizeActivityMonths} from './summarizeActivityMonths.js';
