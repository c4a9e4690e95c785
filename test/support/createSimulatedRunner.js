import {
  addCalendarDays,
  listRevisionReasons,
  measureTrainingGap,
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

  function applyRevision(reason) {
    const {today, plan} = state;
    const {basis, planSessions} = revisePlan({
      ...state,
      settings,
      reason,
      missedDayCount: plan ? measureTrainingGap(state) : 0,
    });
    state.plan = {...settings, startDate, basis, revisions: [{fromDate: today}]};
    state.planSessions = [
      ...state.planSessions.filter(planSession => planSession.date < today || planSession.isEdited),
      ...planSessions.map(planSession => ({
        ...planSession,
        id: `${reasons.length}:${planSession.id}`,
        plannedDate: planSession.date,
      })),
    ].sort((left, right) => left.date.localeCompare(right.date));
    reasons.push(reason);
    expect(listRevisionReasons(state)).toEqual([]);
  }

  function adaptPlan() {
    const [reason] = listRevisionReasons(state);
    if (reason) applyRevision(reason);
  }

  function advanceDays(dayCount, isCompleted) {
    for (let index = 0; index < dayCount; index++) {
      for (const planSession of state.planSessions
        .filter(({date}) => date === state.today)
        .filter(isCompleted)) {
        Object.assign(planSession, {done: true, isEdited: true});
        const kind = planSession.kind === 'strength' ? 'strength' : 'run';
        state.activities.push(
          buildRunOn(planSession.date, planSession.targetDistanceM ?? 0, {kind}),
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
