const resultsByRecords = new WeakMap();

/** Each result with its `race` and its saved `prediction` or null. The array is referentially stable. */
export function listRaceResults(database) {
  const [resultRecords, races, predictions] = ['raceResult', 'race', 'prediction'].map(type =>
    database.listRecords(type),
  );
  const cached = resultsByRecords.get(resultRecords);
  if (cached?.races === races && cached.predictions === predictions) return cached.results;

  const results = resultRecords
    .map(result => ({
      ...result,
      race: database.getRecord('race', result.id),
      prediction: database.getRecord('prediction', result.id),
    }))
    .filter(result => result.race);
  resultsByRecords.set(resultRecords, {races, predictions, results});
  return results;
}
