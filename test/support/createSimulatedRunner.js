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
    sessions: [],
    activities: [...activities],
    races: race ? [race] : [],
    results: [],
    today: startDate,
  };
  const reasons = [];

  function applyRevision(reason) {
    const {today, plan} = state;
    const {basis, sessions} = revisePlan({
      ...state,
      settings,
      reason,
      missedDayCount: plan ? measureTrainingGap(state) : 0,
    });
    state.plan = {...settings, startDate, basis, revisions: [{fromDate: today}]};
    state.sessions = [
      ...state.sessions.filter(session => session.date < today || session.isEdited),
      ...sessions.map(session => ({
        ...session,
        id: `${reasons.length}:${session.id}`,
        plannedDate: session.date,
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
      for (const session of state.sessions
        .filter(({date}) => date === state.today)
        .filter(isCompleted)) {
        Object.assign(session, {done: true, isEdited: true});
        const kind = session.kind === 'strength' ? 'strength' : 'run';
        state.activities.push(buildRunOn(session.date, session.targetDistanceM ?? 0, {kind}));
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
      state.sessions.filter(
        ({date}) => date >= state.today && date < addCalendarDays(state.today, dayCount),
      ),
  };
}
