// Prints what the app reads from a file, as one JSON value. TZ is the phone's time zone.
import {parseArgs} from 'node:util';
import {CodedError} from '@ridgepace/shared';
import {describeError} from '../app/src/i18n/describeError.js';
import {inspectActivities} from './inspect/inspectActivities.js';
import {inspectCheckpoints} from './inspect/inspectCheckpoints.js';
import {inspectCourse} from './inspect/inspectCourse.js';

// Each takes `{filePath, options}` and resolves to the value to print.
const INSPECTORS = {
  activities: inspectActivities,
  checkpoints: inspectCheckpoints,
  course: inspectCourse,
};

const {positionals, values: options} = parseArgs({
  allowPositionals: true,
  options: {race: {type: 'string'}},
});
const [kind, filePath] = positionals;
const printJson = value => console.log(JSON.stringify(value, null, 2));

if (!Object.hasOwn(INSPECTORS, kind) || positionals.length !== 2) {
  console.error(
    `Usage: node dev/inspectFile.js ${Object.keys(INSPECTORS).join('|')} FILE [--race JSON]`,
  );
  process.exit(2);
}
try {
  printJson(await INSPECTORS[kind]({filePath, options}));
} catch (error) {
  if (!(error instanceof CodedError)) throw error;
  printJson({code: error.code, message: describeError(error)});
  process.exitCode = 1;
}
