import {
  addCalendarDays,
  getSlotKey,
  listRevisionCauses,
  revisePlan,
  summarizePlanWeeks,
} from '@ridgepace/shared';
import {expect} from 'vitest';
import {buildPlanSettings, buildRunOn} from '../builders/training.js';

/** A runner whose plan is revised every morning, as the app does. */
export function createSimulatedRunner({startDate, race, activities, format = 'running'}) {
  const settings = buildPlanSettings({format, targetRaceId: race?.id});
  const state = {
    planSessions: [],
    activities: [...activities],
    races: race ? [race] : [],
    results: [],
    today: startDate,
  };
  const reasons = [];

  function applyRevision(cause) {
    const {today} = state;
    const {basis, planSessions} = revisePlan({
      ...state,
      settings,
      cause,
    });
    state.plan = {...settings, startDate, basis, revisions: [{fromDate: today}]};
    const keptSessions = state.planSessions.filter(({date, isEdited}) => date < today || isEdited);
    const keptSlots = keptSessions.map(getSlotKey);
    state.planSessions = [
      ...keptSessions,
      ...planSessions
        .filter(planSession => !keptSlots.includes(getSlotKey(planSession)))
        .map(planSession => ({
          ...planSession,
          id: `${reasons.length}:${planSession.id}`,
          plannedDate: planSession.date,
        })),
    ].sort((left, right) => left.date.localeCompare(right.date));
    reasons.push(cause);
    expect(listRevisionCauses(state)).toEqual([]);
  }

  function adaptPlan() {
    const [cause] = listRevisionCauses(state);
    if (cause) applyRevision(cause);
  }

  function advanceDays(dayCount, isCompleted) {
    for (let index = 0; index < dayCount; index++) {
      for (const planSession of state.planSessions
        .filter(({date}) => date === state.today)
        .filter(isCompleted)) {
        Object.assign(planSession, {done: true, isEdited: true});
        const kind = planSession.kind === 'strength' ? 'strength' : 'run';
        state.activities.push(
          buildRunOn(planSession.date, planSession.targetDistanceM ?? 0, {
            kind,
            ...(kind === 'strength' && {movingTimeS: planSession.targetDurationS}),
          }),
        );
      }
      state.today = addCalendarDays(state.today, 1);
      adaptPlan();
    }
  }

  applyRevision('created');
  return {
    state,
    reasons,
    adaptPlan,
    applyRevision,
    trainDays: (dayCount, isCompleted = () => true) => advanceDays(dayCount, isCompleted),
    missDays: dayCount => advanceDays(dayCount, () => false),
    listWeeks: () => summarizePlanWeeks(state),
    listUpcoming: dayCount =>
      state.planSessions.filter(
        ({date}) => date >= state.today && date < addCalendarDays(state.today, dayCount),
      ),
  };
}
