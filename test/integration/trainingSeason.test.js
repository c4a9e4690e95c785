import {addCalendarDays, listMoveOptions, pickFields} from '@ridgepace/shared';
import fc from 'fast-check';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {buildRace} from '../builders/records.js';
import {buildRunOn, buildTrainingHistory} from '../builders/training.js';
import {listSeasonViolations} from '../support/checkSeason.js';
import {startTestServer} from '../support/startTestServer.js';
import {launchTrainingPhone} from '../support/trainingPhone.js';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 4);
const MONDAY = '2027-01-04';
const RACES = [
  {type: 'ultra', distanceM: 100_000, elevGainM: 5500},
  {type: 'ultra', distanceM: 170_000, elevGainM: 10_000},
  {type: 'trail', distanceM: 30_000, elevGainM: 1500},
  {type: 'road', distanceM: 42_195, elevGainM: 0},
];
// prettier-ignore
const WEEKS_KM = [[0, 10, 0, 10, 0, 20, 10], [0, 13, 12, 14, 0, 27, 14], [0, 5, 0, 6, 0, 9, 0], Array(7).fill(0)];
// prettier-ignore
const SETTINGS = [
  {format: 'full'}, {format: 'running'}, {format: 'strength'}, {format: 'full', hillAccess: 'stairs'},
  {hillAccess: 'hills'}, {availableDays: [0, 1, 2, 3, 4, 5, 6], longRunDay: 6},
  {availableDays: [0, 2, 4, 5], longRunDay: 2}, {format: 'full', availableDays: [1, 2, 3, 4, 5, 6], longRunDay: 5},
];
// prettier-ignore
const SHOWN_FIELDS = ['date', 'workout', 'venue', 'done', 'isSkipped', 'targetDistanceM', 'targetDurationS', 'targetElevGainM'];

let server;
let user;
beforeAll(async () => {
  server = await startTestServer();
  user = await server.createUser({isEmailConfirmed: false});
});
afterAll(() => server.close());

const pickItem = (items, number) => items[number % items.length];
const getDate = (phone, dayCount) => addCalendarDays(phone.getToday(), dayCount);

/** Applies `editSession(planSession)` to a workout of the next ten days, if there is one. */
const withSession = editSession => (phone, number) => {
  const planSession = pickItem(phone.listComing(10), number);
  return planSession && editSession(phone, planSession, number);
};

async function changeRecord(phone, type, fields) {
  const {database} = phone.runtime;
  const previous = database.getRecord(type, fields.id);
  await phone.saveRecord(type, fields);
  return () =>
    previous ? database.saveRecord(type, previous) : database.deleteRecord(type, fields.id);
}

// An action that can be undone resolves to the function that does so.
const ACTIONS = {
  train: (phone, number) => phone.trainDays(1 + (number % 9)),
  trainEasy: (phone, number) => phone.trainDays(1 + (number % 7), ({kind}) => kind === 'easy'),
  takeBreak: (phone, number) => phone.openLater(pickItem([1, 2, 3, 5, 8, 15, 2, 30], number)),
  async returnWithJog(phone, number) {
    const dayCount = pickItem([8, 15], number);
    await phone.runtime.database.saveRecord('activity', buildRunOn(getDate(phone, dayCount), 5000));
    await phone.openLater(dayCount + (number % 3));
  },
  async changeReminderTime(phone, number) {
    await phone.openLater(0, '07:30');
    await phone.setReminderTime(pickItem(['06:30', '08:00', '18:00'], number));
  },
  move: withSession(async (phone, planSession, number) => {
    const options = listMoveOptions({...phone.getPlan(), planSession, today: phone.getToday()});
    const {moves = []} =
      pickItem(
        options.filter(({conflict}) => !conflict),
        number >> 3,
      ) ?? {};
    const undoMoves = moves.map(({sessionId}) => ({
      sessionId,
      date: phone.getSession(sessionId).date,
    }));
    await phone.runAction('movePlanSessions', moves);
    return () => phone.runAction('movePlanSessions', undoMoves);
  }),
  ...Object.fromEntries(
    ['completePlanSession', 'skipPlanSession'].map(action => [
      action,
      withSession(async (phone, {id}) => {
        const {revisions} = phone.getPlan().plan;
        await phone.runAction(action, id);
        // A tick that ends a break plans the return, which then stands.
        const isRevised = phone.getPlan().plan.revisions !== revisions;
        return isRevised ? undefined : () => phone.runAction('reopenPlanSession', id);
      }),
    ]),
  ),
  shorten: withSession(async (phone, {id, targetDurationS, editedDurationS}) => {
    await phone.runAction('saveSessionTargets', id, {
      editedDurationS: Math.ceil(0.8 * targetDurationS),
    });
    return () => phone.runAction('saveSessionTargets', id, {editedDurationS});
  }),
  async addWorkout(phone, number) {
    const knownIds = phone.getPlan().planSessions.map(({id}) => id);
    await phone.runAction('addPlanSession', {
      date: getDate(phone, number % 5),
      kind: 'easy',
      durationS: 1800,
    });
    const added = phone.getPlan().planSessions.find(({id}) => !knownIds.includes(id));
    return added && (() => phone.runAction('deletePlanSession', added.id));
  },
  markAbsence: (phone, number) =>
    changeRecord(phone, 'absence', {
      id: `absence-${number}`,
      reason: pickItem(['ill', 'away'], number >> 1),
      fromDate: getDate(phone, number % 11),
      toDate: getDate(phone, (number % 11) + pickItem([0, 2, 4, 8, 15], number >> 2)),
    }),
  async changeSettings(phone, number) {
    const {plan} = phone.getPlan();
    await phone.changeSettings(pickItem(SETTINGS, number));
    return () => phone.changeSettings(plan);
  },
  moveTarget: (phone, number) =>
    changeRecord(phone, 'race', {id: 'target', date: getDate(phone, 10 + (number % 150))}),
  addRace: (phone, number) =>
    changeRecord(
      phone,
      'race',
      buildRace({
        id: `race-${number}`,
        date: getDate(phone, 1 + (number % 37)),
        distanceM: pickItem([10_000, 21_000, 50_000, 80_000], number),
      }),
    ),
  async deleteRace(phone, number) {
    const races = phone.runtime.database.listRecords('race').filter(({id}) => id !== 'target');
    if (races.length > 0)
      await phone.runtime.database.deleteRecord('race', pickItem(races, number).id);
    await phone.settlePlan();
  },
  changeTarget: (phone, number) =>
    changeRecord(phone, 'race', {id: 'target', ...pickItem(RACES, number)}),
  setPriority: (phone, number) =>
    changeRecord(phone, 'racePriority', {
      id: pickItem(phone.runtime.database.listRecords('race'), number >> 2).id,
      priority: pickItem(['A', 'B', 'C'], number),
    }),
};

const readShownState = phone => ({
  notice: phone.getNotice(),
  calendar: phone
    .getPlan()
    .planSessions.map(item => Object.values(pickFields(item, SHOWN_FIELDS)).join())
    .sort(),
});

const numberArbitrary = fc.noBias(fc.nat(9999));
const stepArbitrary = fc.record({
  name: fc.noBias(
    fc.constantFrom(...Object.keys(ACTIONS), ...Array(6).fill('train'), 'move', 'move'),
  ),
  number: numberArbitrary,
  isUndone: fc.noBias(fc.constantFrom(false, false, true)),
});

test(
  'over any season the rules hold, notices are true, undo restores, and no reminder repeats',
  async () => {
    const property = fc.asyncProperty(
      numberArbitrary,
      fc.array(stepArbitrary, {minLength: 45, maxLength: 45}),
      async (number, steps) => {
        const phone = await launchTrainingPhone({
          ...{server, user, startDate: MONDAY},
          race: buildRace({id: 'target', date: '2027-06-12', ...pickItem(RACES, number)}),
          activities: buildTrainingHistory(MONDAY, pickItem(WEEKS_KM, number >> 2), {
            gainMPerKm: 20,
          }),
        });
        try {
          for (const [index, step] of steps.entries()) {
            const label = `step ${index}, ${step.name} ${step.number} on ${phone.getToday()}`;
            const earlierState = readShownState(phone);
            const undoAction = await ACTIONS[step.name](phone, step.number);
            expect(await listSeasonViolations(phone), label).toEqual([]);
            if (!undoAction || !step.isUndone) continue;
            await undoAction();
            await phone.settlePlan();
            expect(readShownState(phone), `undo of ${label}`).toEqual(earlierState);
          }
        } finally {
          await phone.stopApp();
        }
      },
    );
    await fc.assert(property, {numRuns: RUN_COUNT, endOnFailure: true});
  },
  RUN_COUNT * 30_000,
);
