// Keeps today's replaced revisions in memory. A revision made again from a later day differs a little, so
// this is what gives a runner who takes a change back exactly the earlier calendar.
import {
  findInputChange,
  isSameValue,
  memoizeByIdentity,
  planSettingsSchema,
} from '@ridgepace/shared';

const getSnapshots = memoizeByIdentity(() => []);

export const forgetRevisions = database => void getSnapshots(database).splice(0);

export function rememberRevision(database, {plan, today}) {
  if (getSnapshots(database)[0]?.today !== today) forgetRevisions(database);
  const records = database.listRecords('planSession').filter(({planId}) => planId === plan.id);
  getSnapshots(database).push({today, plan, records});
}

/** The `{plan, records}` that applied earlier today with these `settings` and the inputs of `state`, if any. */
export function findUndoneRevision(database, state, settings) {
  return getSnapshots(database).findLast(
    ({today, plan}) =>
      today === state.today &&
      plan.id === state.plan.id &&
      plan.basis?.cause &&
      isSameValue(planSettingsSchema.parse(plan), planSettingsSchema.parse(settings)) &&
      !findInputChange({...state, plan}),
  );
}
