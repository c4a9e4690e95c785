// Checks a phone's calendar against the coaching rules, its notice and its reminders. It shares no rule with
// the generator. What the runner added, edited or ticked early is their own choice, and is not checked.
import {getLocalDate, sumBy} from '@ridgepace/shared';
import {LOAD_PHASES, isHard, isKey, isLongDay, listPairs, parseDay} from './planTerms.js';

const getWeekIndex = day => Math.floor(day / 7);
const getRecoveryDays = ({distanceM}) =>
  distanceM < 30_000
    ? [2, 5]
    : distanceM < 60_000
      ? [4, 14]
      : distanceM < 120_000
        ? [7, 21]
        : [10, 28];
const isRun = ({kind}) => kind !== 'strength';
const isFast = run =>
  isHard(run) || isLongDay(run) || /strides|racePace|backToBack/.test(run.workout);
const listBetween = (items, firstDay, lastDay) =>
  items.filter(({day}) => day >= firstDay && day <= lastDay);
const sumDistances = runs => sumBy(runs, run => run.targetDistanceM);

function readSeason(phone) {
  const {database} = phone.runtime;
  const {plan, planSessions} = phone.getPlan();
  const today = parseDay(phone.getToday());
  const addDay = item => ({...item, day: parseDay(item.date)});
  const planned = planSessions
    .filter(({isOwn}) => !isOwn)
    .map(item => ({...addDay(item), ...item.prescribed, plannedDay: parseDay(item.plannedDate)}));
  const recordedRuns = database
    .listRecords('activity')
    .filter(isRun)
    .map(({startAt, distanceM, movingTimeS}) =>
      addDay({
        date: getLocalDate(startAt),
        targetDistanceM: distanceM,
        targetDurationS: movingTimeS,
      }),
    );
  const tickedRuns = planSessions.filter(item => item.done && !item.activityId && isRun(item));
  return {
    ...{plan, today, planned, notice: phone.getNotice()},
    coming: planned.filter(({done, isSkipped, day}) => !done && !isSkipped && day >= today),
    doneRuns: [...recordedRuns, ...tickedRuns.map(addDay)].sort(
      (left, right) => left.day - right.day,
    ),
    races: database.listRecords('race').map(addDay),
    absences: database
      .listRecords('absence')
      .map(({fromDate, toDate}) => [fromDate, toDate].map(parseDay)),
  };
}

function checkDays({plan, coming, races, absences}, expectTrue) {
  for (const item of coming) {
    const {day, date} = item;
    expectTrue(`format ${date}`, plan.format !== (isRun(item) ? 'strength' : 'running'));
    expectTrue(`absence ${date}`, !absences.some(([first, last]) => day >= first && day <= last));
    expectTrue(`after the target ${date}`, !(date >= plan.basis.race?.date));
    expectTrue(
      `venue ${date}`,
      item.kind !== 'hills' || (item.venue ?? 'hills') === plan.hillAccess,
    );
    for (const race of races.filter(other => !(other.date > plan.basis.race?.date))) {
      const [restDays, easyDays] = getRecoveryDays(race);
      const offset = day - race.day;
      expectTrue(`rest after a race ${date}`, offset < 0 || offset > restDays);
      expectTrue(
        `easy after a race ${date}`,
        offset < 0 || offset > easyDays || item.kind === 'easy',
      );
      if (race.distanceM < 70_000 || offset > 0) continue;
      expectTrue(
        `long run before an ultra ${date}`,
        item.kind !== 'long' || offset <= (isLongDay(item) ? -21 : -6),
      );
      expectTrue(`strength before an ultra ${date}`, isRun(item) || offset < -7);
    }
  }
}

function checkSpacing({coming, planned, today}, expectTrue) {
  const followed = planned.filter(
    item => item.done && item.day === item.plannedDay && item.day >= today - 7,
  );
  const items = [...followed, ...coming].sort((left, right) => left.day - right.day);
  for (const [first, second] of listPairs(items.filter(isKey))) {
    const isHeavy = isLongDay(first) || first.workout === 'downhill';
    const minDays = second.workout === 'backToBack' ? 1 : isHeavy ? 3 : 2;
    expectTrue(`key run spacing ${second.date}`, second.done || second.day - first.day >= minDays);
  }
  for (const [first, second] of listPairs(coming.filter(isRun)))
    expectTrue(`two runs ${second.date}`, second.day > first.day);
  const days = [...new Set(items.map(({plannedDay}) => plannedDay))].sort(
    (left, right) => left - right,
  );
  expectTrue(
    'rest day',
    days.every((day, index) => days[index + 6] !== day + 6 || day + 6 < today),
  );
}

function checkWeeks({plan, planned, absences, races, today}, expectTrue) {
  let previousM = Infinity;
  for (let index = getWeekIndex(today); index <= getWeekIndex(planned.at(-1)?.day); index++) {
    const items = planned.filter(
      ({plannedDay, done, day}) => getWeekIndex(plannedDay) === index && (done || day >= today),
    );
    const countOf = isMatch =>
      items.some(item => isMatch(item) && !item.done) ? items.filter(isMatch).length : 0;
    const label = items[0]?.plannedDate;
    expectTrue(
      `strength count ${label}`,
      countOf(item => !isRun(item)) <= (plan.format === 'strength' ? 3 : 2),
    );
    expectTrue(`hard count ${label}`, countOf(isHard) <= 2);
    expectTrue(
      `long run count ${label}`,
      countOf(item => item.kind === 'long' && item.workout !== 'backToBack') <= 1,
    );

    const isReduced =
      7 * index < today ||
      items.some(({done}) => done) ||
      planned.some(
        item => item.done && item.day >= 7 * index - 6 && item.day !== item.plannedDay,
      ) ||
      absences.some(([first, last]) => first < 7 * index + 7 && last + 7 >= 7 * index) ||
      races.some(({day}) => day < 7 * index && day + 2 >= 7 * index);
    if (!items.every(({phase}) => LOAD_PHASES.includes(phase)) || isReduced || items.length === 0)
      continue;
    const weekM = sumDistances(items.filter(isRun));
    expectTrue(`weekly growth ${label}: ${weekM} after ${previousM}`, weekM <= 1.1 * previousM + 1);
    previousM = 7 * index > today + 6 ? weekM : Infinity;
  }
}

function checkRunLengths({coming, planned, doneRuns, races, today}, expectTrue) {
  // Yesterday's run can still be done today.
  const earlierRuns = [
    ...doneRuns,
    ...planned.filter(item => isRun(item) && !item.done && item.day >= today - 1),
  ];
  for (const run of listBetween(coming, today, today + 13).filter(isRun)) {
    if (run.phase === 'runWalk' || run.day !== run.plannedDay) continue;
    const listEarlier = dayCount =>
      earlierRuns.filter(
        ({day, plannedDay = day}) =>
          Math.min(day, plannedDay) < run.day && run.day - day <= dayCount,
      );
    const findLongest = (dayCount, field) =>
      Math.max(...listEarlier(dayCount).map(item => item[field]));
    if (isLongDay(run)) {
      const hasRace = listBetween(races, run.day - 120, run.day).length > 0;
      expectTrue(
        `long day growth ${run.date}`,
        hasRace || run.targetDurationS <= 1.02 * findLongest(120, 'targetDurationS') + 2700,
      );
      continue;
    }
    // After a long break the cap is the mean run of the resumed week, and a race keeps the earlier cap.
    const isExempt =
      listEarlier(30).length < 8 || listBetween(races, run.day - 30, run.day).length > 0;
    const longestM = findLongest(30, 'targetDistanceM');
    expectTrue(
      `single-run cap ${run.date}: ${run.targetDistanceM} after ${longestM}`,
      isExempt || run.targetDistanceM <= 1.1 * 1.02 * longestM,
    );
  }
}

/** The gap of a week or more that ended in the last seven days or still lasts, if two runs were missed in it. */
function findBreak({doneRuns, planned, today}) {
  const days = [...doneRuns.map(({day}) => day), today];
  return listPairs(days)
    .map(([lastDay, returnDay]) => ({lastDay, returnDay, dayCount: returnDay - lastDay - 1}))
    .findLast(
      ({lastDay, returnDay, dayCount}) =>
        dayCount >= 7 &&
        today - returnDay < 7 &&
        listBetween(planned, lastDay + 1, returnDay - 1).filter(isRun).length >= 2,
    );
}

function checkBreak(season, expectTrue) {
  const {plan, coming, notice, absences, today} = season;
  const gap = findBreak(season);
  const isAbsent = absences.some(([first, last]) => today >= first && today <= last);
  if (
    !gap ||
    isAbsent ||
    plan.format === 'strength' ||
    gap.returnDay - parseDay(plan.startDate) < 7
  )
    return;
  expectTrue(
    'easy days after a break',
    !listBetween(coming, today, gap.returnDay + 6).some(isFast),
  );
  expectTrue('reason for the easy days', /After \d+ days without running/.test(notice));
}

function checkNotice({plan, notice, coming, planned, doneRuns, races, today}, expectTrue) {
  const {trainingBreak, race} = plan.basis;
  const claims = {
    'Hard workouts return after': () =>
      !listBetween(coming, today, parseDay(trainingBreak.easyUntilDate)).some(isFast),
    'days without running'() {
      const [firstDay, returnDay] = [trainingBreak.startDate, trainingBreak.returnDate].map(
        parseDay,
      );
      const runDays = new Set(
        listBetween(
          doneRuns,
          firstDay,
          Math.min(returnDay, parseDay(plan.revisions.at(-1).fromDate)) - 1,
        ).map(({day}) => day),
      );
      return (
        notice.includes(`After ${returnDay - firstDay - runDays.size} days`) || runDays.size > 0
      );
    },
    '60%'() {
      const peakM = Math.max(
        ...doneRuns.map(({day}) => sumDistances(listBetween(doneRuns, day - 6, day))),
      );
      const returnDay = parseDay(trainingBreak.returnDate);
      const runs = coming.filter(
        item => isRun(item) && getWeekIndex(item.plannedDay) === getWeekIndex(returnDay + 6),
      );
      return runs.some(({phase}) => phase === 'runWalk') || sumDistances(runs) <= 0.6 * peakM + 1;
    },
    'After your race': () => listBetween(races, today - 35, today).length > 0,
    'general fitness': () =>
      race === null && coming.every(({phase}) => !['build', 'specific'].includes(phase)),
    'You missed a long run': () =>
      planned.some(item => isRun(item) && (!item.done || item.prescribed) && item.day < today),
  };
  for (const [text, isTrue] of Object.entries(claims))
    expectTrue(`notice "${text}"`, !notice.includes(text) || isTrue());
}

async function checkReminders(phone, expectTrue) {
  const {notificationScheduler} = phone.services;
  const requests = [...phone.deliveries, ...(await notificationScheduler.listScheduled())];
  const timesMs = [...new Set(requests.map(({timeMs}) => timeMs))];
  const keys = requests.map(({id, timeMs}) => `${id} ${getLocalDate(timeMs)}`);
  expectTrue('one reminder time a day', new Set(timesMs.map(getLocalDate)).size === timesMs.length);
  expectTrue('one reminder a workout', new Set(keys).size === keys.length);
  const todayIds = phone.listComing(1).map(({id}) => id);
  for (const {data} of await notificationScheduler.listShown())
    expectTrue('"Today" in the tray', todayIds.includes(data.sessionId));
}

export async function listSeasonViolations(phone) {
  const violations = [];
  const expectTrue = (rule, isMet) => isMet || violations.push(rule);
  const season = readSeason(phone);
  for (const checkRules of [
    checkDays,
    checkSpacing,
    checkWeeks,
    checkRunLengths,
    checkBreak,
    checkNotice,
  ])
    checkRules(season, expectTrue);
  await checkReminders(phone, expectTrue);
  return violations;
}
