import {CodedError, classifyListedSport, readActivityListInSteps} from '@ridgepace/shared';

const QUESTIONS_BY_CODE = {
  listUnitsUnknown: {type: 'units', answers: ['km', 'mi']},
  listDateOrderUnknown: {type: 'dateOrder', answers: ['dayFirst', 'monthFirst']},
};

/** Sorts `rows` newest first and gives each the `externalId` of its activity. */
function identifyRows(rows) {
  const distancesByStart = new Map();
  for (const row of rows.filter(({startAt, fields}) => startAt && fields)) {
    const {distanceM} = row.fields;
    if (!distancesByStart.has(row.startAt)) distancesByStart.set(row.startAt, distanceM);
    // Typed activities can share a default start time.
    const isFirst = distancesByStart.get(row.startAt) === distanceM;
    row.externalId = isFirst ? row.startAt : `${row.startAt}+${Math.round(distanceM)}`;
  }
  const getKey = row => row.startAt ?? '';
  return rows
    .reverse()
    .sort((left, right) => (getKey(right) > getKey(left)) - (getKey(right) < getKey(left)));
}

/** Queues the activity of `row`, or adds the outcome that says why it has none. */
export async function importRow(job, row, fileName) {
  const {sport, startAt, externalId = startAt, error} = row;
  if (!sport || sport === 'other') return job.addOutcome({status: 'otherSport', fileName});
  if (error) return job.addOutcome({status: 'failed', fileName, error});
  const fields = {...row.fields, ...classifyListedSport(sport, row.fields), startAt};
  return job.addActivity({fileName, fields, externalId});
}

export async function importRows(job, rows, fileName) {
  job.isItemized = job.canRestore = false;
  for (const [index, row] of rows.entries()) {
    await importRow(job, row, fileName);
    await job.reportProgress(index / rows.length);
  }
  await job.saveBatch();
}

/** Imports `rows` that came without activity files, from which an unknown sport could be read. */
export function importStandaloneRows(job, rows, fileName) {
  if (rows.length === 0) throw new CodedError('listEmpty', 'The list has no rows.');
  const unknownRows = rows.filter(row => !row.sport);
  if (unknownRows.length > 0 && rows.every(({sport}) => !sport || sport === 'other')) {
    const label = unknownRows[0].label.slice(0, 40);
    throw new CodedError('listLanguageUnknown', 'No type is known as a run or a hike.', {label});
  }
  return importRows(job, rows, fileName);
}

/**
 * Resolves to `{rows}` for a list of activities, to `{}` after asking a question about it, and to null
 * for any other file.
 */
export async function readListRows(job, bytes, fileName, answers = {}) {
  try {
    const rows = await job.runSteps(readActivityListInSteps(bytes, {nowMs: job.nowMs, ...answers}));
    return rows && {rows: identifyRows(rows)};
  } catch (error) {
    const question = QUESTIONS_BY_CODE[error.code];
    if (!question) throw error;
    async function resumeImport(nextJob, answer) {
      const {rows} = await readListRows(nextJob, bytes, fileName, {
        ...answers,
        [question.type]: answer,
      });
      if (rows) await importStandaloneRows(nextJob, rows, fileName);
    }
    job.addOutcome({status: 'question', fileName, error, question: {...question, resumeImport}});
    return {};
  }
}
