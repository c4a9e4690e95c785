// Draws what happens on one race day, with its true result. It uses no product code. The shares are
// assumptions, listed in docs/calculations/live-results.md. Times are seconds from the first fix.
import {STEP_S, createWalker} from './createWalker.js';

const MINUTE_S = 60;
const HOUR_S = 3600;

function createDraws(random) {
  return {
    drawChance: probability => random() < probability,
    drawBetween: (low, high) => low + (high - low) * random(),
    drawLogBetween: (low, high) => low * (high / low) ** random(),
    /** `shares` maps names to probabilities that sum to 1. */
    drawName(shares) {
      let remainder = random();
      return Object.keys(shares).find(name => (remainder -= shares[name]) < 0);
    },
  };
}

/** The gun against the schedule, and the press of Start live against the gun. */
function drawStart({drawName, drawBetween, drawLogBetween}) {
  const gunKind = drawName({onTime: 0.82, delayed: 0.15, earlyWave: 0.03});
  const pressKind = drawName({early: 0.75, atGun: 0.15, late: 0.1});
  return {
    gunKind,
    pressKind,
    gunDelayS: {
      onTime: 0,
      delayed: drawBetween(2, 40) * MINUTE_S,
      earlyWave: -drawBetween(10, 60) * MINUTE_S,
    }[gunKind],
    pressDelayS: {
      early: -drawLogBetween(1, 90) * MINUTE_S,
      atGun: drawBetween(-10, 10),
      late: drawLogBetween(0.5, 60) * MINUTE_S,
    }[pressKind],
  };
}

const drawTurnRadians = ({drawChance, drawBetween}) =>
  drawBetween(0.8, 2.3) * (drawChance(0.5) ? 1 : -1);

// What the runner does between the end of their race and the press.
const AFTER_FINISH = {
  pressAtOnce: ({walker, drawBetween}) => walker.standFor(drawBetween(0, 30)),
  rest: ({walker, drawLogBetween}) => walker.standFor(drawLogBetween(1, 60) * MINUTE_S),
  walkAway({walker, ...draws}) {
    const {drawBetween} = draws;
    walker.followCourse(walker.courseM + drawBetween(10, 100), drawBetween(0.3, 0.7));
    walker.standFor(drawBetween(0, 5 * MINUTE_S));
    const exit = walker.locateAside(drawBetween(100, 1200), drawTurnRadians(draws));
    walker.moveStraightTo(exit, drawBetween(0.6, 1.3));
  },
  driveHome(day) {
    AFTER_FINISH.walkAway(day);
    day.walker.moveStraightTo(day.walker.locateAside(15_000, 1), day.drawBetween(8, 25));
  },
};

const AFTER_DROP = {
  pressAtOnce: AFTER_FINISH.pressAtOnce,
  rest: AFTER_FINISH.rest,
  turnBack({walker, drawBetween}) {
    walker.standFor(drawBetween(0, 10 * MINUTE_S));
    const toM = Math.max(0, walker.courseM - drawBetween(500, 6000));
    walker.followCourse(toM, grade => 1.2 / (1 + 6 * Math.max(0, grade)));
  },
  sweepBus({walker, course, drawBetween}) {
    walker.standFor(drawBetween(1, 60) * MINUTE_S);
    const toM = Math.min(course.distanceM, walker.courseM + 30_000);
    while (walker.courseM < toM) {
      const stopM = Math.min(toM, walker.courseM + drawBetween(1000, 5000));
      walker.followCourse(stopM, drawBetween(7, 12));
      walker.standFor(drawBetween(0, 3 * MINUTE_S));
    }
    walker.moveStraightTo(walker.locateAside(drawBetween(0, 600), 1), 1);
  },
  carToFinish({walker, course, drawBetween}) {
    walker.standFor(drawBetween(1, 60) * MINUTE_S);
    walker.moveStraightTo(walker.locateAside(drawBetween(10, 300), 1.5), 1);
    walker.moveStraightTo(walker.locateAside(300, 1.5), drawBetween(5, 10));
    walker.courseM = course.distanceM - drawBetween(0, 400);
    walker.moveStraightTo(walker.locateDistance(walker.courseM), drawBetween(8, 25));
    walker.followCourse(course.distanceM, 1);
    walker.standFor(drawBetween(1, 20) * MINUTE_S);
  },
  phoneOffUntilFinish({walker, course, outages, drawBetween}) {
    walker.standFor(drawBetween(1, 20) * MINUTE_S);
    const fromS = walker.getTimeS();
    walker.standFor(drawBetween(1, 4) * HOUR_S);
    outages.push({fromS, toS: walker.getTimeS()});
    walker.courseM = course.distanceM - 300;
    walker.followCourse(course.distanceM, 1);
  },
};

/** Runs to `toM`, with stops at `stationsM`, some of them indoors, and perhaps wrong turns. */
function runRace({walker, course, outages, isRoad, stationsM, ...draws}, toM) {
  const {drawChance, drawBetween, drawLogBetween} = draws;
  const flatSpeed = isRoad ? drawBetween(2.2, 4.8) : drawBetween(2, 3.8);
  const fade = drawBetween(0.05, isRoad ? 0.25 : 0.4);
  let mood = 0;
  function getSpeed(grade = 0) {
    mood = 0.99 * mood + drawBetween(-0.015, 0.015);
    const cost = 1 + (grade > 0 ? 9 * grade : -1.5 * grade);
    const freshness = 1 - (fade * walker.courseM) / course.distanceM;
    return Math.max(0.3, (flatSpeed * freshness * (1 + mood)) / cost);
  }
  const turnsM = [0.3, 0.1].filter(drawChance).map(() => drawBetween(500, course.distanceM - 500));
  for (const eventM of [...stationsM, ...turnsM].sort((left, right) => left - right)) {
    if (eventM >= toM) break;
    walker.followCourse(eventM, getSpeed);
    const [junction, fromS] = [walker.point, walker.getTimeS()];
    if (turnsM.includes(eventM)) {
      const turnaround = walker.locateAside(drawLogBetween(100, 1500), drawTurnRadians(draws));
      for (const point of [turnaround, junction]) walker.moveStraightTo(point, getSpeed());
    } else {
      walker.standFor(drawLogBetween(5, isRoad ? MINUTE_S : 30 * MINUTE_S));
      if (drawChance(0.15)) outages.push({fromS, toS: walker.getTimeS()});
    }
  }
  walker.followCourse(toM, getSpeed);
}

function drawEnding({course, stationsM, drawName, drawChance, drawBetween}) {
  if (drawChance(0.7)) {
    const offsetsM = {exact: [-20, 20], short: [-150, -20], long: [20, 150]};
    const offsetM = drawBetween(...offsetsM[drawName({exact: 0.7, short: 0.2, long: 0.1})]);
    const kind = drawName({pressAtOnce: 0.3, rest: 0.3, walkAway: 0.3, driveHome: 0.1});
    return {outcome: 'finished', toM: course.distanceM + offsetM, kind, act: AFTER_FINISH[kind]};
  }
  const toM = drawChance(0.6)
    ? stationsM[Math.floor(drawBetween(0, stationsM.length))]
    : drawBetween(0.1, 0.95) * course.distanceM;
  const kind = drawName({
    pressAtOnce: 0.2,
    rest: 0.25,
    turnBack: 0.2,
    sweepBus: 0.15,
    carToFinish: 0.15,
    phoneOffUntilFinish: 0.05,
  });
  return {outcome: 'abandoned', toM, kind, act: AFTER_DROP[kind]};
}

/** `outages` are periods without fixes; one that `isKill` ends with a launch. */
export function drawRaceDay({course, isRoad, stationsM}, random) {
  const draws = createDraws(random);
  const {drawChance, drawBetween, drawLogBetween} = draws;
  const {gunKind, pressKind, gunDelayS, pressDelayS} = drawStart(draws);
  const walker = createWalker(course, {random, noiseM: drawBetween(2, 8), fromM: -30 * random()});
  const day = {...draws, walker, course, isRoad, stationsM, outages: []};
  const {outcome, toM, kind, act} = drawEnding(day);

  walker.standFor(Math.max(STEP_S, -pressDelayS));
  const gunS = walker.getTimeS();
  runRace(day, toM);
  const elapsedS = walker.getTimeS() - gunS;
  act(day);

  const pressS = gunS + Math.min(pressDelayS, elapsedS / 2);
  const drawTimeS = () => drawBetween(pressS, gunS + elapsedS);
  function addOutage(durationS, isKill) {
    const fromS = drawTimeS();
    day.outages.push({fromS, toS: Math.min(fromS + durationS, walker.getTimeS()), isKill});
  }
  for (const probability of [0.4, 0.15]) {
    if (drawChance(probability)) addOutage(drawLogBetween(1, 90) * MINUTE_S, false);
  }
  if (drawChance(0.3)) addOutage(drawLogBetween(0.2, 30) * MINUTE_S, true);
  const clockSteps = [0.2, 0.1]
    .filter(drawChance)
    .map(() => ({timeS: drawTimeS(), stepS: drawBetween(-3, 3) * HOUR_S}));

  return {
    label: [gunKind, pressKind, outcome, kind].join(' '),
    fixes: walker.fixes,
    scheduledS: gunS - gunDelayS,
    pressS,
    outages: day.outages,
    clockSteps,
    truth: {outcome, elapsedS, distanceM: toM},
  };
}
