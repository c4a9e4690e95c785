import {useEffect, useState} from 'react';
import {parseActivities} from '@ridgepace/shared';
import {getRaceTimes} from '../../../app/src/data/prediction/raceTimes.js';
import {listCheckpoints} from '../../../app/src/data/racePlan/racePlanRecords.js';
import {loadCourse} from '../../../app/src/data/races/loadCourse.js';
import {readFileBytes} from '../../../app/src/lib/readFileBytes.js';
import {formatDuration} from '../../../app/src/i18n/formatters.js';
import {createLocationReplay} from '../../fakes/locationReplay.js';
import {createCourseRoute, createRecordingRoute} from '../../fakes/replayRoutes.js';
import {generateCourse} from '../../seed/generateCourse.js';
import {browserDeviceState, chooseBrowserFiles} from '../browserDevice.js';
import {getPhone, usePolledValue} from './controls.js';

const TICK_INTERVAL_MS = 200;
const MAX_TICK_MS = 2000;
const SPEEDS = [1, 10, 60, 300, 1200];
const PERMISSION_LABELS = {
  granted: 'Allowed',
  approximate: 'Approximate only',
  denied: 'Denied',
  disabled: 'Location off',
};
const SWITCH_LABELS = {
  isStanding: 'Stand still',
  isSignalLost: 'Lose GPS',
  isDetouring: 'Leave the course',
  isRiding: 'Ride the sweep bus',
};

const replay = createLocationReplay(browserDeviceState);

const listRacesWithCourse = () =>
  getPhone()
    .getRuntime()
    ?.database.listRecords('race')
    .filter(race => race.course);

async function loadRaceRoute(race) {
  const {database, recorder, services} = getPhone().getRuntime();
  const details = recorder.store.getState().recording?.details;
  const route = createCourseRoute(await loadCourse(database, race), {
    race,
    checkpoints: listCheckpoints(database, race.id),
    finishS: getRaceTimes(database, race, services.clock.getNowMs()).targetS,
    fromM: details?.raceId === race.id ? details.progress.progressM : 0,
  });
  replay.loadRoute(race.name, route);
}

const loadTrainingLoop = () =>
  replay.loadRoute(
    '10 km loop',
    createCourseRoute(generateCourse({distanceM: 10_000, elevGainM: 150})),
  );

async function loadRecordingFile() {
  const [file] = await chooseBrowserFiles({allowMultiple: false});
  if (!file) return;
  const {activities} = parseActivities(await readFileBytes(file), {nowMs: Date.now()});
  const track = activities.find(activity => activity.track?.lats)?.track;
  if (track) replay.loadRoute(file.name, createRecordingRoute(track));
}

function selectPermission(event) {
  getPhone().services.locationProvider.setPermission(event.target.value);
  getPhone().returnToForeground();
}

export function LocationPanel() {
  const races = usePolledValue(listRacesWithCourse) ?? [];
  const [state, setState] = useState(replay.getState);
  const [errorMessage, setErrorMessage] = useState(null);

  useEffect(() => {
    let lastTickMs = performance.now();
    const timer = setInterval(() => {
      // A background tab gets few ticks, and must not make up for them all at once.
      const elapsedMs = Math.min(MAX_TICK_MS, performance.now() - lastTickMs);
      lastTickMs = performance.now();
      if (getPhone()) replay.advanceReplay(getPhone().services, elapsedMs);
      setState(replay.getState());
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function changeReplay(changes) {
    replay.updateState(changes);
    setState(replay.getState());
  }

  async function startReplay(loadRoute) {
    setErrorMessage(null);
    try {
      await loadRoute();
    } catch (error) {
      setErrorMessage(error.message);
    }
  }

  return (
    <section>
      <h2>Location</h2>
      <div className="row">
        <select
          aria-label="Location permission"
          defaultValue={browserDeviceState.get('locationPermission')}
          onChange={selectPermission}
        >
          {Object.entries(PERMISSION_LABELS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
        <select
          aria-label="Replay speed"
          value={state.speed}
          onChange={event => changeReplay({speed: Number(event.target.value)})}
        >
          {SPEEDS.map(speed => (
            <option key={speed} value={speed}>
              Speed ×{speed}
            </option>
          ))}
        </select>
      </div>
      <div className="row">
        {races.map(race => (
          <button key={race.id} onClick={() => startReplay(() => loadRaceRoute(race))}>
            Replay {race.name}
          </button>
        ))}
        <button onClick={() => startReplay(loadTrainingLoop)}>Replay a 10 km loop</button>
        <button onClick={() => startReplay(loadRecordingFile)}>Replay a GPX recording…</button>
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <p>
        {state.name
          ? `${state.name}: ${formatDuration(state.offsetS)} of ${formatDuration(state.durationS)}`
          : 'A replay plays while the app records a race or a run, and advances the clock.'}
      </p>
      {state.name && (
        <div className="row">
          {Object.entries(SWITCH_LABELS).map(([name, label]) => (
            <label key={name}>
              <input
                type="checkbox"
                checked={state[name]}
                onChange={event => changeReplay({[name]: event.target.checked})}
              />
              {label}
            </label>
          ))}
          <button onClick={() => replay.loadRoute()}>End replay</button>
        </div>
      )}
    </section>
  );
}
