import {MINUTE_MS, getRaceStartMs} from '@ridgepace/shared';
import {CHECKPOINT_TABLE, FINISHER_SPLITS} from '../../../test/builders/tables.js';
import {buildSampleExportFile} from '../../seed/sampleExport.js';
import {TEST_LOGIN} from '../../seed/testLogin.js';
import {getPhone} from './controls.js';

const ULTRA_ID = 'seed-target-race';
const NEXT_RACE_ID = 'seed-next-race';
const WAIT_TIMEOUT_MS = 30_000;
const WAIT_INTERVAL_MS = 100;
const START_LINE_WAIT_MS = 2 * MINUTE_MS;

async function waitUntil(isMet, description) {
  const deadlineMs = performance.now() + WAIT_TIMEOUT_MS;
  while (!isMet()) {
    if (performance.now() > deadlineMs) throw new Error(`Timed out waiting for ${description}.`);
    await new Promise(resolve => setTimeout(resolve, WAIT_INTERVAL_MS));
  }
}

/** Signs a signed-out phone in as the test login, and waits for its seed records. */
async function signInTestAccount() {
  await waitUntil(() => getPhone()?.navigationRef.isReady(), 'the app to launch');
  const {application, navigationRef, getRuntime} = getPhone();
  const {session, account} = application;
  const {user} = session.store.getState();
  if (!user) await account.signIn(TEST_LOGIN);
  else if (user.email !== TEST_LOGIN.email) throw new Error(`Sign out ${user.email} first.`);
  await waitUntil(
    () => navigationRef.isReady() && navigationRef.getRootState().routeNames.includes('Tabs'),
    'the signed-in screens',
  );
  await getRuntime().sync.syncNow();
}

/** Returns a step that opens the last of `routeNames` for `raceId`, with the others behind it. */
const createRaceStep =
  (raceId, ...routeNames) =>
  ({navigationRef}) => {
    const routes = ['RaceDetail', ...routeNames].map(name => ({name, params: {raceId}}));
    navigationRef.reset({index: routes.length, routes: [{name: 'Tabs'}, ...routes]});
  };

/** Returns a step that runs `openScreen` with `text` on the clipboard. */
const createPasteStep = (text, openScreen) => async phone => {
  openScreen(phone);
  await navigator.clipboard.writeText(text);
};

const createRouteStep =
  (name, params) =>
  ({navigationRef}) =>
    navigationRef.navigate(name, params, {pop: true});

function openWatchExport({services: {fileReceiver, clock}}) {
  fileReceiver.deliverFiles([buildSampleExportFile(clock.getNowMs())]);
}

function openStartLine(phone) {
  const race = phone.getRuntime().database.getRecord('race', NEXT_RACE_ID);
  if (!race) throw new Error(`The race "${NEXT_RACE_ID}" was deleted.`);
  const {clock} = phone.services;
  clock.setNowMs(Math.max(clock.getNowMs(), getRaceStartMs(race) - START_LINE_WAIT_MS));
  phone.returnToForeground();
  createRaceStep(NEXT_RACE_ID)(phone);
}

/** By label: `openScreen(phone)`, and a `hint` for what to try there. */
export const TOUR_STEPS = {
  'Finish time': {
    openScreen: createRaceStep(ULTRA_ID),
    hint: 'Tap “Why this time”. Odds, conditions, readiness and the trend are below.',
  },
  'Past result': {
    openScreen: createRouteStep('PastResult'),
    hint: 'Onboarding offers this form too: one result gives a new account its first time.',
  },
  'Watch export': {
    openScreen: openWatchExport,
    hint: 'A generated ZIP of FIT files. In History, “Larch loop” leaves out the drive home.',
  },
  'Race plan': {
    openScreen: createRaceStep(ULTRA_ID, 'RacePlan'),
    hint: 'Tap a goal to plan for it. The crew sheet and exports appear under Share sheet.',
  },
  'Pasted table': {
    openScreen: createPasteStep(
      CHECKPOINT_TABLE,
      createRaceStep(ULTRA_ID, 'RacePlan', 'CheckpointTable'),
    ),
    hint: 'An organiser’s table is on your clipboard. Paste it.',
  },
  'Past finishers': {
    openScreen: createPasteStep(
      FINISHER_SPLITS,
      createRaceStep(ULTRA_ID, 'RacePlan', 'PastFinishers'),
    ),
    hint: 'Three runners’ splits are on your clipboard. Paste them.',
  },
  'Own food': {
    openScreen: createRaceStep(ULTRA_ID, 'Nutrition', 'MyFood'),
    hint: 'Change the hourly mix; the rates and the shopping list follow.',
  },
  Bags: {
    openScreen: createRaceStep(ULTRA_ID, 'Nutrition', 'Kit'),
    hint: 'Each bag starts with the food up to the next one.',
  },
  'Crew link': {
    openScreen: createRaceStep(NEXT_RACE_ID, 'RacePlan', 'RaceLinks'),
    hint: 'Create a link, then open it under Share sheet.',
  },
  'Race day': {
    openScreen: openStartLine,
    hint: 'The clock is at the start. Press “Race without GPS”, or “Start live” and then “Replay Balcony Trail” under Location.',
  },
  Debrief: {
    openScreen: createRaceStep('seed-last-race', 'Analysis'),
    hint: 'The station table is halfway down, and “Race it again” at the end.',
  },
  'DNF debrief': {
    openScreen: createRaceStep('seed-dnf-race', 'Analysis'),
    hint: 'Written from the organiser’s splits alone.',
  },
  Training: {
    openScreen: createRouteStep('Tabs', {screen: 'Training'}),
    hint: 'Tap a workout to edit it. “Ill or away” and readiness are below the week.',
  },
  Season: {
    openScreen: createRouteStep('Season'),
    hint: 'Change a priority; the weeks around that race follow.',
  },
};

export async function runTourStep(label) {
  await signInTestAccount();
  await TOUR_STEPS[label].openScreen(getPhone());
}
