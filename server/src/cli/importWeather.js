import path from 'node:path';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {latitudeSchema, longitudeSchema} from '@ridgepace/shared';
import {storeForecast} from '../services/weather/index.js';
import {readGribFields} from './grib/readGribFields.js';
import {runWithDatabase} from './runWithDatabase.js';

const USAGE = 'Usage: npm run weather:import -- [--bbox=WEST,SOUTH,EAST,NORTH] FILE...';

const boundsSchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .transform(([west, south, east, north]) => ({west, south, east, north}))
  .refine(({west, south, east, north}) => south < north && west !== east);

function parseBounds(text) {
  const {data: bounds} = boundsSchema.safeParse(
    text.split(',').map(part => Number(part.trim() || NaN)),
  );
  if (bounds) return bounds;
  throw new Error(
    `--bbox is "${text}"; expected WEST,SOUTH,EAST,NORTH in degrees, with SOUTH below NORTH and longitudes from -180 to 180.`,
  );
}

async function* readAllFields(filePaths, bounds) {
  for (const [index, filePath] of filePaths.entries()) {
    console.log(`[${index + 1}/${filePaths.length}] ${filePath}`);
    // npm runs scripts from the project root; INIT_CWD is the caller's directory.
    yield* readGribFields(path.resolve(process.env.INIT_CWD ?? '', filePath), bounds);
  }
}

function describeRun({centre, grid, runMs, lastValidMs, isSuperseded, isExpired}) {
  const formatTime = timeMs => `${new Date(timeMs).toISOString().slice(0, 16)}Z`;
  const run = `run ${centre} ${formatTime(runMs)}`;
  if (isSuperseded) return `Discarded ${run}: a newer run covers its grid and period.`;
  const summary = `Stored ${run}: ${grid.columnCount} × ${grid.rowCount} points, until ${formatTime(lastValidMs)}.`;
  return isExpired ? `${summary} It has expired and will be pruned.` : summary;
}

async function importWeather() {
  const {values: options, positionals: filePaths} = parseArgs({
    options: {bbox: {type: 'string'}, help: {type: 'boolean'}},
    allowPositionals: true,
  });
  if (options.help) return console.log(USAGE);
  if (filePaths.length === 0) throw new Error(`No FILE was given.\n${USAGE}`);
  const bounds = options.bbox === undefined ? null : parseBounds(options.bbox);
  const runs = await runWithDatabase(context =>
    storeForecast(context, readAllFields(filePaths, bounds)),
  );
  for (const run of runs) console.log(describeRun(run));
}

try {
  await importWeather();
} catch (error) {
  console.error(`Nothing was imported. ${error.message || error.code}`);
  process.exitCode = 1;
}
