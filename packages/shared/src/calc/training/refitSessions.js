// A session that the runner edited outlives its revision, so each new revision fits it in again.
import {pickFields} from '../../schemas/recordFields.js';
import {countCalendarDays} from '../core/index.js';
import {findDateConflict} from './dayRules.js';
import {findSpacingConflict} from './moveOptions.js';
import {isKeySession, isRunSession} from './planSessionKinds.js';
import {getSlotKey, selectPlanSessions} from './planSessions.js';
import {MAX_GROWTH_RATIO} from './weekTargets.js';

// prettier-ignore
export const PRESCRIPTION_FIELDS = [
  'kind', 'workout', 'venue', 'phase', 'level', 'targetDistanceM', 'targetDurationS', 'targetElevGainM',
  'steps', 'exercises',
];
const NO_TARGET_EDITS = {editedDurationS: null, editedElevGainM: null};
// Without edits, a session of an earlier revision is hidden, or is a missed one on its past date.
const NO_EDITS = {...NO_TARGET_EDITS, isEdited: false, isSkipped: false, movedToDate: null};

const isInFormat = (planSession, format) =>
  format !== (isRunSession(planSession) ? 'strength' : 'running');

/** Whether `generated` has a session within a week of `planSession` that `isPeer` and is about as long. */
const hasSimilarSession = (planSession, generated, isPeer) =>
  generated.some(
    other =>
      isPeer(other) &&
      Math.abs(countCalendarDays(other.date, planSession.date)) < 7 &&
      planSession.targetDurationS <= MAX_GROWTH_RATIO * other.targetDurationS,
  );

/** An added workout is the runner's own, so one that no longer fits is skipped, which can be undone. */
function refitOwnSession({format, basis}, planSession, generated) {
  const {date} = planSession;
  const illnesses = basis.absences.filter(({reason}) => reason === 'ill');
  const isTooLong =
    date <= basis.trainingBreak?.easyUntilDate &&
    isRunSession(planSession) &&
    !hasSimilarSession(planSession, generated, isRunSession);
  const isFitting =
    isInFormat(planSession, format) &&
    !findDateConflict(planSession, date, {...basis, absences: illnesses}) &&
    !isTooLong;
  return isFitting ? {} : {isSkipped: true};
}

function refitPlannedSession(plan, planSession, generated) {
  const {kind, date, plannedDate, targetDurationS, prescribed} = planSession;
  const {fromDate} = plan.revisions.at(-1);
  // One that was brought forward and then missed gives its slot back.
  if (date < fromDate) return NO_EDITS;
  if (plannedDate < fromDate) {
    return hasSimilarSession(planSession, generated, other => other.kind === kind) ? {} : NO_EDITS;
  }
  const counterpart = generated.find(other => getSlotKey(other) === getSlotKey(planSession));
  if (!counterpart) return NO_EDITS;
  const isSameKind = counterpart.kind === kind;
  const shorterS = Math.min(targetDurationS, prescribed?.targetDurationS ?? Infinity);
  return {
    ...pickFields(counterpart, PRESCRIPTION_FIELDS),
    ...(!(isSameKind && shorterS <= MAX_GROWTH_RATIO * counterpart.targetDurationS) &&
      NO_TARGET_EDITS),
    ...(!isSameKind && isKeySession(counterpart) && {movedToDate: null}),
  };
}

/**
 * The changes, each `{id, ...fields}`, that fit the runner's coming edits to the latest revision of `plan`.
 * An edited session takes the workout that the revision has in its slot, or goes if there is none. Its move
 * is undone if the new day no longer suits it. The session `liveSessionId` is in progress and stays as it is.
 */
export function listSessionRefits({plan, records, today, liveSessionId}) {
  const {key} = plan.revisions.at(-1);
  const staleSessions = selectPlanSessions(plan, records).filter(
    ({id, isEdited, done, date, plannedDate, revisionKey, fittedRevisionKey}) =>
      isEdited &&
      !done &&
      (date >= today || plannedDate >= today) &&
      id !== liveSessionId &&
      ![revisionKey, fittedRevisionKey].includes(key),
  );
  // A revision without a cause is from version 1.1, which left the slots of edited sessions empty.
  if (staleSessions.length === 0 || !plan.basis?.cause) return [];
  const generated = records.filter(
    ({planId, revisionKey, isOwn}) => planId === plan.id && revisionKey === key && !isOwn,
  );
  const changes = new Map(
    staleSessions.map(planSession => {
      const refitSession = planSession.isOwn ? refitOwnSession : refitPlannedSession;
      const {id} = planSession;
      return [id, {id, fittedRevisionKey: key, ...refitSession(plan, planSession, generated)}];
    }),
  );

  // Undoing one move of a swap leaves the other in conflict, so this repeats until nothing changes.
  for (;;) {
    const planSessions = selectPlanSessions(
      plan,
      records.map(record => ({...record, ...changes.get(record.id)})),
    ).filter(({done, date}) => done || date >= today);
    const misfits = planSessions.filter(
      planSession =>
        changes.has(planSession.id) &&
        !planSession.isOwn &&
        (findDateConflict(planSession, planSession.date, plan.basis) ||
          (!planSession.isSkipped &&
            findSpacingConflict(planSession, planSession.date, planSessions))),
    );
    const moved = misfits.find(({movedToDate}) => movedToDate);
    if (!moved) {
      // The other session of a swap may already have been done on this day.
      const doneSessions = planSessions.filter(({done}) => done);
      for (const misfit of misfits) {
        if (findSpacingConflict(misfit, misfit.date, doneSessions))
          changes.get(misfit.id).isSkipped = true;
      }
      return [...changes.values()];
    }
    changes.get(moved.id).movedToDate = null;
  }
}
