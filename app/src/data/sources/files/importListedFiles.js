// Strava's export names each activity's file in its list. Its other track files are planned routes.
import {getBaseName, listRowsNeedingTrack, parseEntry} from './archiveEntries.js';
import {importRow, importRows} from './importActivityList.js';
import {addRecording} from './importRecordings.js';

// After this many files of other sports, and none of ours, an unknown label is another sport.
const LABEL_SAMPLE_COUNT = 3;

function selectActivity(activities, {startAt}) {
  const getGapMs = ({fields}) => Math.abs(Date.parse(fields.startAt) - Date.parse(startAt));
  return activities.reduce(
    (best, activity) => (getGapMs(activity) < getGapMs(best) ? activity : best),
    activities[0],
  );
}

/** Imports `row` with what its file's `activity` says about the sport, the date or the figures. */
async function importRowWithFile(job, row, activity, fileName) {
  const {fields} = activity;
  const {name, isRace} = row.fields;
  const keepsTrack = job.isTrackUseful({...fields, isRace});
  if (row.isPartial || row.fields.distanceM === undefined) {
    const kind = row.sport === 'hike' ? 'hike' : fields.kind;
    return addRecording(
      job,
      {...activity, fields: {...fields, name, isRace, kind}},
      {fileName, keepsTrack},
    );
  }
  const startAt = row.startAt ?? fields.startAt;
  const externalId = row.externalId ?? startAt;
  await importRow(
    job,
    {...row, sport: row.sport ?? fields.kind, startAt, externalId, error: null},
    fileName,
  );
  return addRecording(job, activity, {externalId, keepsTrack, isCompletion: true});
}

/** Imports rows in an unknown language, or without usable figures, from their files. */
async function importUnclearRows(job, rows, {readActivity, findEntry, listName}) {
  const sportsByLabel = new Map();
  const otherCountsByLabel = new Map();
  for (const [index, row] of rows.entries()) {
    await job.reportProgress(index / rows.length);
    if (!findEntry(row)) continue;
    const otherCount = otherCountsByLabel.get(row.label) ?? 0;
    const isOtherSport =
      !row.sport && otherCount >= LABEL_SAMPLE_COUNT && !sportsByLabel.has(row.label);
    const result = isOtherSport ? {} : await readActivity(row);
    if (result?.activity) {
      sportsByLabel.set(row.label, result.activity.fields.kind === 'hike' ? 'hike' : 'run');
      await importRowWithFile(job, row, result.activity, listName);
    } else if (result || row.sport) {
      otherCountsByLabel.set(row.label, otherCount + 1);
      await importRow(job, row, listName);
    }
  }
  for (const row of rows.filter(candidate => !findEntry(candidate))) {
    await importRow(job, {...row, sport: row.sport ?? sportsByLabel.get(row.label)}, listName);
  }
}

/** Imports the `rows` of the list `listEntry`, and then the tracks of the files that they name. */
export async function importListedFiles(job, archive, listEntry, rows) {
  const listName = getBaseName(listEntry);
  const directory = listEntry.name.slice(0, listEntry.name.lastIndexOf('/') + 1);
  const entriesByName = new Map(archive.entries.map(entry => [entry.name, entry]));
  // Some browsers and file managers unpack the gzip files.
  const findEntry = ({fileName}) =>
    fileName &&
    (entriesByName.get(directory + fileName) ??
      entriesByName.get(directory + fileName.replace(/\.gz$/, '')));
  const readActivity = row =>
    job.runEntryTask(getBaseName(findEntry(row)), async () => {
      const {activities} = await parseEntry(job, archive, findEntry(row));
      return {activity: selectActivity(activities, row)};
    });

  const isClear = row => row.sport === 'other' || (row.sport && !row.error && !row.isPartial);
  const clearRows = rows.filter(isClear);
  await importRows(job, clearRows, listName);
  await importUnclearRows(
    job,
    rows.filter(row => !isClear(row)),
    {readActivity, findEntry, listName},
  );

  const trackRows = await listRowsNeedingTrack(job, clearRows.filter(findEntry));
  job.phase = 'tracks';
  for (const [index, row] of trackRows.entries()) {
    await job.reportProgress(index / trackRows.length);
    const activity = (await readActivity(row))?.activity;
    if (activity)
      await addRecording(job, activity, {externalId: row.externalId, isCompletion: true});
  }
}
