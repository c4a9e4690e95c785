import {readDocumentsInSteps} from './readDocuments.js';

/** 'activity' or 'course' if the file `bytes` says which it is, or null, as for GPX with times. */
export function* detectFilePurposeInSteps(bytes) {
  const documents = yield* readDocumentsInSteps(bytes, {isCourse: false});
  const tracks = documents.flatMap(({lines}) => lines).filter(line => !line.isRoute);
  if (tracks.some(line => line.totals) || documents.every(({isOtherData}) => isOtherData))
    return 'activity';
  return tracks.some(line => line.timesMs.some(Number.isFinite)) ? null : 'course';
}
