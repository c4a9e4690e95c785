import {HOUR_MS} from '../../core/index.js';
import {joinPointListsInSteps} from '../../track/pointList.js';
import {classifySport} from './classifyRecording.js';

// Some devices start a new track after each pause. One that starts later than this is another outing.
const MAX_TRACK_GAP_MS = 3 * HOUR_MS;

function getPeriod({timesMs}) {
  const endsMs = [timesMs.find(Number.isFinite), timesMs.findLast(Number.isFinite)];
  return {startMs: Math.min(...endsMs), endMs: Math.max(...endsMs)};
}

/** The recorded lines of a document. Consecutive GPX tracks of one sport and outing become one line. */
export function* groupLinesInSteps(lines) {
  const recordedLines = lines.filter(line => !line.isRoute);
  const tracks = recordedLines
    .filter(line => !line.totals)
    .map(line => ({line, sportClass: classifySport(line.sport), ...getPeriod(line)}))
    .filter(({startMs}) => !Number.isNaN(startMs))
    .sort((left, right) => left.startMs - right.startMs);

  const groups = [];
  for (const {line, sportClass, startMs, endMs} of tracks) {
    const group = groups.at(-1);
    const isSameSport = !group?.sportClass || !sportClass || group.sportClass === sportClass;
    if (group && isSameSport && startMs - group.endMs <= MAX_TRACK_GAP_MS) {
      group.lines.push(line);
      group.sportClass ??= sportClass;
      group.endMs = Math.max(group.endMs, endMs);
    } else groups.push({lines: [line], sportClass, endMs});
  }

  const groupedLines = recordedLines.filter(line => line.totals);
  for (const group of groups) {
    groupedLines.push({
      ...(yield* joinPointListsInSteps(group.lines)),
      name: group.lines.find(line => line.name)?.name ?? null,
      sport: group.lines.find(line => classifySport(line.sport))?.sport ?? group.lines[0].sport,
    });
  }
  return groupedLines;
}
