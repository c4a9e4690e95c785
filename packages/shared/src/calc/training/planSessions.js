import {applyTargetEdits} from './editedTargets.js';
import {getDiscipline} from './planSessionKinds.js';
import {findAbsence} from './trainingBreaks.js';

/** The newest plan if it is active, otherwise null. An older plan that is still marked active is ignored. */
export function selectActivePlan(plans) {
  const newestPlan = plans.reduce(
    (newest, plan) => (plan.number > newest.number ? plan : newest),
    plans[0],
  );
  return newestPlan?.status === 'active' ? newestPlan : null;
}

/** A revision key is `${number}.${digest}`. */
export const getRevisionNumber = revisionKey => Number.parseInt(revisionKey, 10);

/** Each revision has at most one session per slot: a planned date and a discipline. An added one has none. */
export const getSlotKey = planSession =>
  planSession.isOwn
    ? planSession.id
    : `${planSession.plannedDate ?? planSession.date}:${getDiscipline(planSession)}`;

const compareText = (left, right) => Number(left > right) - Number(left < right);
const getRank = planSession => (planSession.done ? 2 : Number(Boolean(planSession.isEdited)));

/**
 * The sessions of `plan` in date order: those of the revision that applies on their date, and edited
 * ones of any revision. `date` is the date after a move or an early tick, and `plannedDate` the one before.
 */
export function selectPlanSessions(plan, records) {
  const isCurrent = ({revisionKey, date}) =>
    (plan.revisions.findLast(({fromDate}) => fromDate <= date)?.key ?? revisionKey) === revisionKey;
  const candidates = records.filter(
    record =>
      record.planId === plan.id &&
      (record.isEdited || record.done || (record.date >= plan.startDate && isCurrent(record))),
  );
  const slotOwners = new Map();
  for (const record of candidates) {
    const owner = slotOwners.get(getSlotKey(record));
    if (!owner || (getRank(record) - getRank(owner) || compareText(record.id, owner.id)) > 0) {
      slotOwners.set(getSlotKey(record), record);
    }
  }
  return candidates
    .filter(record => slotOwners.get(getSlotKey(record)).revisionKey === record.revisionKey)
    .map(record => ({
      ...applyTargetEdits(record),
      plannedDate: record.date,
      date: (record.done && record.doneDate) || (record.movedToDate ?? record.date),
    }))
    .sort(
      (left, right) =>
        compareText(left.date, right.date) ||
        compareText(getDiscipline(left), getDiscipline(right)) ||
        compareText(left.id, right.id),
    );
}

/** Whether `planSession` is not shown because of one of `absences`. The runner can add a workout while away. */
export function isExcusedSession({done, isOwn, date}, absences) {
  const reasons = isOwn ? absences.filter(({reason}) => reason === 'ill') : absences;
  return !done && Boolean(findAbsence(reasons, date));
}

/** 'done', 'skipped', 'missed' or 'planned'. */
export function getPlanSessionStatus({done, isSkipped, date}, today) {
  if (done) return 'done';
  if (isSkipped) return 'skipped';
  return date < today ? 'missed' : 'planned';
}
