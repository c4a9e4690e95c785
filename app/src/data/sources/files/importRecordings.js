import {encodeTrackInSteps, moveActivityStart} from '@ridgepace/shared';

/** Queues a parsed `activity`. `item` has its `fileName` and overrides the item's other properties. */
export async function addRecording(job, activity, {keepsTrack = true, ...item}) {
  const {fields, track, isKindGuessed, isGainStated} = activity;
  await job.addActivity({
    fields: {...fields, isKindStated: !isKindGuessed, isGainStated},
    trackText: track && keepsTrack ? await job.runSteps(encodeTrackInSteps(track)) : null,
    ...item,
  });
}

/**
 * Imports a parsed `activity`, or asks about it. A question is `{type, details, answers, resumeImport}`,
 * and `resumeImport(job, answer)` continues in a new job.
 */
export async function importRecording(job, activity, item) {
  const {fields, isPlannedRoute, correctedStartAt} = activity;
  const {fileName} = item;
  const askQuestion = question =>
    job.addOutcome({
      status: 'question',
      fileName,
      question: {...question, details: {...fields, correctedStartAt}},
    });

  if (isPlannedRoute) {
    return askQuestion({
      type: 'plannedRoute',
      answers: ['planned', 'recorded'],
      resumeImport: (nextJob, answer) =>
        answer === 'recorded'
          ? importRecording(nextJob, {...activity, isPlannedRoute: false}, item)
          : nextJob.addOutcome({status: 'plannedRoute', fileName}),
    });
  }
  // In a whole history, a run from 20 years ago is more likely than a faulty receiver.
  if (correctedStartAt && job.isItemized) {
    return askQuestion({
      type: 'date',
      answers: [correctedStartAt, fields.startAt],
      resumeImport: (nextJob, startAt) =>
        addRecording(nextJob, moveActivityStart(activity, startAt), item),
    });
  }
  return addRecording(job, activity, item);
}
