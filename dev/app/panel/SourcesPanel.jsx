import {isSameValue} from '@ridgepace/shared';
import {buildSampleExportFile} from '../../seed/sampleExport.js';
import {callControl, getPhone, usePolledValue} from './controls.js';

const OUTAGE_LABELS = {
  '': 'Strava works',
  serverError: 'Server error (500)',
  rateLimited: 'Rate limit (429)',
  applicationInactive: 'Application inactive (403)',
};

// The state that each option of a Health Connect control sets.
const HEALTH_CONNECT_OPTIONS = {
  Installation: {
    Installed: {sdkStatus: 3},
    'Needs installing': {sdkStatus: 2},
    Unavailable: {sdkStatus: 1},
  },
  Permissions: {
    'All permissions': {deniedTypes: []},
    'No past data': {deniedTypes: ['ReadHealthDataHistory']},
    'No gain or heart rate': {deniedTypes: ['ElevationGained', 'HeartRate']},
  },
  Routes: {
    'Routes: allow once': {routeAccess: 'once'},
    'Routes: always allow': {routeAccess: 'always'},
    'Routes: refuse': {routeAccess: 'refused'},
  },
};

const getHealthStore = () => getPhone().services.healthStore;
const readAthlete = () => callControl('describeDefaultStravaAthlete');
const readHealthState = () => ({
  ...getHealthStore().getState(),
  isHealthConnect: getHealthStore().name === 'healthConnect',
  workouts: getHealthStore().listWorkouts(),
});

/** Returns a handler that makes a change outside the app, then switches back to the app. */
const createChangeHandler = applyChange => async event => {
  await applyChange(event);
  getPhone().returnToForeground();
};

function StravaPanel() {
  const athlete = usePolledValue(readAthlete);
  if (!athlete) return null;
  const {id, activityIds, isAuthorized, outageFault} = athlete;
  const actions = {
    'Add a run': ['addGeneratedStravaActivity'],
    'Add a ride': ['addGeneratedStravaActivity', {sportType: 'Ride', name: 'New ride', paceS: 130}],
    'Delete the last one': ['deleteStravaActivity', activityIds.at(-1)],
    'Expire the access token': ['expireStravaAccessToken'],
    'Expire the link': ['revokeStravaAccess', {isSilent: true}],
    'Revoke access': ['revokeStravaAccess'],
  };
  return (
    <section>
      <h2>Strava</h2>
      <p>
        Athlete {id}: {activityIds.length} activities, {isAuthorized ? '' : 'not '}authorized
      </p>
      <div className="row">
        {Object.entries(actions).map(([label, [name, ...controlArguments]]) => (
          <button
            key={label}
            onClick={createChangeHandler(() => callControl(name, id, ...controlArguments))}
          >
            {label}
          </button>
        ))}
        <select
          aria-label="Strava failure"
          defaultValue={outageFault ?? ''}
          onChange={event => callControl('setStravaOutage', event.target.value || null)}
        >
          {Object.entries(OUTAGE_LABELS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </div>
      <p>
        A failure or an expired link shows at the next request: press “Import again” in the app. A
        rate limit lasts until the next quarter of an hour.
      </p>
    </section>
  );
}

function HealthConnectSelect({name, state}) {
  const options = HEALTH_CONNECT_OPTIONS[name];
  const isCurrent = label => isSameValue({...state, ...options[label]}, state);
  return (
    <select
      aria-label={`Health Connect ${name}`}
      defaultValue={Object.keys(options).find(isCurrent)}
      onChange={createChangeHandler(event =>
        getHealthStore().updateState(options[event.target.value]),
      )}
    >
      {Object.keys(options).map(label => (
        <option key={label}>{label}</option>
      ))}
    </select>
  );
}

function HealthPanel() {
  const state = usePolledValue(readHealthState);
  if (!state) return null;
  const {workouts, isHealthConnect, isReadDenied, isLocked} = state;
  const actions = {
    'Add a workout': store => store.addGeneratedRun(),
    'Delete the last workout': store =>
      workouts.length && store.deleteWorkout(workouts.at(-1).uuid),
    [isReadDenied ? 'Allow reading' : 'Deny reading']: store => store.setReadDenied(!isReadDenied),
    [isLocked ? 'Let reads succeed' : 'Make reads fail']: store => store.setLocked(!isLocked),
  };
  return (
    <section>
      <h2>{isHealthConnect ? 'Health Connect' : 'Apple Health'}</h2>
      <p>{workouts.length} workouts</p>
      <div className="row">
        {Object.entries(actions).map(([label, applyChange]) => (
          <button key={label} onClick={createChangeHandler(() => applyChange(getHealthStore()))}>
            {label}
          </button>
        ))}
        {isHealthConnect &&
          Object.keys(HEALTH_CONNECT_OPTIONS).map(name => (
            <HealthConnectSelect key={name} name={name} state={state} />
          ))}
      </div>
    </section>
  );
}

function FilesPanel() {
  function queueSampleExport() {
    const {filePicker, clock} = getPhone().services;
    filePicker.queueFiles([buildSampleExportFile(clock.getNowMs())]);
  }
  return (
    <section>
      <h2>Files</h2>
      <button onClick={queueSampleExport}>Pick a sample export at the next “Choose files”</button>
    </section>
  );
}

export function SourcesPanel() {
  return (
    <>
      <StravaPanel />
      <HealthPanel />
      <FilesPanel />
    </>
  );
}
