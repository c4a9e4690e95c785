export {COLUMN_ROLES, assignColumnRole} from './columnRoles.js';
export {mergeCheckpointTable} from './mergeCheckpointTable.js';
export {readCheckpointTable} from './readCheckpointTable.js';
export {readSplitsTable} from './readSplitsTable.js';
export {assertTableSize, decodeTableFile} from './readTable.js';
