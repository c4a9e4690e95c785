import {START_ID, getRaceWallClock} from '@ridgepace/shared';
import {useState} from 'preact/hooks';
import {findCrewRecord} from '../raceLink/projectRaceLink.js';
import {
  listRaceDates,
  parseElapsedMs,
  resolveClockTime,
  selectLikelyDate,
} from '../raceLink/typedTimes.js';
import {t} from '../translate.js';
import {Segments} from './parts.jsx';
import {useTapLock} from './useExpiringValue.js';

/** `draft` is `{stationId, fieldName}`, with the `timeMs` and `query` of a tap that needs confirming. */
export function EntryForm({stop, draft, description, onAssess, onSave}) {
  const {outlook, formatters, nowMs, timeZoneNote} = description;
  const {zone} = formatters;
  const {startMs} = outlook;
  const {fieldName} = draft;
  const [initialMs] = useState(draft.timeMs ?? stop[fieldName] ?? null);
  const [values, setValues] = useState({
    ...getRaceWallClock(zone, initialMs ?? nowMs),
    mode: 'clock',
    elapsed: '',
    isDateChosen: false,
    isEdited: false,
  });
  const [query, setQuery] = useState(draft.query ?? null);
  const [isLocked, lockButtons] = useTapLock({isInitiallyLocked: true});
  const dates = listRaceDates(zone, {startMs: Math.min(startMs, outlook.start.plannedMs), nowMs});
  const buildEntry = timeMs => ({stationId: stop.id, fieldName, timeMs});
  const isConfirming = query && !query.isRefused;

  function updateValues(changes) {
    setValues({...values, ...changes, isEdited: true});
    setQuery(null);
  }

  function updateTime(time) {
    const plannedMs = stop.plannedMs && stop.plannedMs + (outlook.delayS ?? 0) * 1000;
    const likelyMs = stop.arrivalMs ?? Math.min(nowMs, plannedMs ?? nowMs);
    const isInferred = time && !values.isDateChosen;
    const date = isInferred
      ? selectLikelyDate(zone, time, {likelyMs, startMs, nowMs})
      : values.date;
    updateValues({time, date});
  }

  function readTimeMs() {
    const {mode, time, elapsed, isEdited} = values;
    if (!isEdited && initialMs !== null) return initialMs;
    if (mode === 'clock') return time ? resolveClockTime(zone, values, nowMs) : null;
    const elapsedMs = parseElapsedMs(elapsed);
    return elapsedMs === null ? null : Math.round(startMs + elapsedMs);
  }

  function submitForm(event) {
    event.preventDefault();
    const typedMs = readTimeMs();
    if (typedMs === null) return setQuery({code: `${values.mode}Format`, isRefused: true});
    // A typed time has no seconds, so an Out in the minute of a tapped In would precede it.
    const isSameMinute = formatters.formatTime(typedMs) === formatters.formatTime(stop.arrivalMs);
    const isFloored = fieldName === 'departureMs' && isSameMinute;
    const entry = buildEntry(Math.ceil(isFloored ? Math.max(typedMs, stop.arrivalMs) : typedMs));
    const newQuery = isConfirming ? null : onAssess(entry);
    if (!newQuery) return onSave(entry);
    setQuery(newQuery);
    lockButtons();
  }

  return (
    <form class="entry-form" noValidate onSubmit={submitForm}>
      {stop.id !== START_ID && (
        <Segments
          name="mode"
          label={t('entry.mode')}
          labels={{clock: t('entry.clock'), elapsed: t('progress.raceTime')}}
          value={values.mode}
          onChange={mode => updateValues({mode})}
        />
      )}
      {values.mode === 'clock' ? (
        <div class="fields">
          <label>
            {timeZoneNote}
            <input
              type="time"
              value={values.time}
              aria-describedby="entry-query"
              onInput={event => updateTime(event.target.value)}
            />
          </label>
          {dates.length > 1 && (
            <label>
              {t('entry.day')}
              <select
                value={values.date}
                onChange={event => updateValues({date: event.target.value, isDateChosen: true})}
              >
                {dates.map(date => (
                  <option key={date} value={date}>
                    {formatters.formatDate(date, 'weekdayDayMonth')}
                  </option>
                ))}
              </select>
            </label>
          )}
        </div>
      ) : (
        <label>
          {t('entry.elapsed')}
          <input
            inputMode="decimal"
            autoComplete="off"
            value={values.elapsed}
            aria-describedby="entry-query"
            onInput={event => updateValues({elapsed: event.target.value})}
          />
        </label>
      )}
      <div id="entry-query" class="notice" role="alert">
        {query && <p>{t(`entry.queries.${query.code}`, query.values)}</p>}
      </div>
      <button class="button primary" disabled={isLocked}>
        {t(isConfirming ? 'entry.confirm' : 'entry.save')}
      </button>
      {findCrewRecord(outlook.records, stop.id)?.[fieldName] != null && (
        <button
          type="button"
          class="button danger"
          disabled={isLocked}
          onClick={() => onSave(buildEntry(null))}
        >
          {t('entry.remove')}
        </button>
      )}
    </form>
  );
}
