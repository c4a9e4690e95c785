import {HOUR_MS, START_ID} from '@ridgepace/shared';
import {useState} from 'preact/hooks';
import {assessEntry} from '../raceLink/assessEntry.js';
import {findCrewRecord} from '../raceLink/projectRaceLink.js';
import {t} from '../translate.js';
import {CourseMap, ProfileCard} from './Course.jsx';
import {EntryForm} from './EntryForm.jsx';
import {CountdownLead, EndingLead, LaterStopButton, StopLead} from './Lead.jsx';
import {Footnote, RaceHeading, RaceMetrics} from './Overview.jsx';
import {Card, Notice} from './parts.jsx';
import {StationDetails, hasStationDetails} from './StationDetails.jsx';
import {StationList} from './StationList.jsx';
import {Sheet, StationSummary, getEntryKind} from './StationSheet.jsx';
import {useExpiringValue, useTapLock} from './useExpiringValue.js';

const UNDO_PERIOD_MS = 15_000;
const EARLY_START_MS = 2 * HOUR_MS;

function EntryButtons({stop, isDisabled, onTap, onType}) {
  const field = {
    stationId: stop.id,
    fieldName: stop.status === 'arrived' ? 'departureMs' : 'arrivalMs',
  };
  return (
    <div class="entry-buttons">
      <button class="button primary" disabled={isDisabled} onClick={() => onTap(field)}>
        {t(`entry.kinds.${getEntryKind(field)}.now`)}
      </button>
      <button class="button" onClick={() => onType(field)}>
        {t('entry.type')}
      </button>
    </div>
  );
}

function QueueNotice({view: {entries, entryStatus}}) {
  if (entryStatus === 'sent') return <Notice />;
  const count = new Set(entries.map(entry => `${entry.stationId}/${entry.fieldName}`)).size;
  const title = entryStatus === 'rejected' ? t('entry.rejected') : t('entry.queued', {count});
  return <Notice title={title} text={t(`entry.statuses.${entryStatus}`)} />;
}

const ProgressCard = ({description}) => (
  <section class="card progress-card" aria-label={t('progress.title')}>
    {description.delay && (
      <div class="statement">
        <b>{description.delay.title}</b>
        <p>{description.delay.text}</p>
      </div>
    )}
    <Notice title={description.noticeTitle} text={description.noticeText} />
    <RaceMetrics description={description} />
  </section>
);

export function RaceLinkView({view, session, description}) {
  const {state} = view;
  const {outlook, stops, formatters, nowMs} = description;
  // `{stationId}`, with the `draft` of an EntryForm while a time is being entered.
  const [sheet, setSheet] = useState(null);
  const [undo, setUndo] = useExpiringValue(UNDO_PERIOD_MS);
  const [isLocked, lockButtons] = useTapLock();

  const findStop = id => stops.find(stop => stop.id === id);
  const [nextStop, laterStop] = outlook.remainingStops.map(({id}) => findStop(id));
  const phase = outlook.ending ? 'ended' : nowMs < outlook.startMs ? 'waiting' : 'racing';
  const leadStop = {waiting: stops[0], racing: nextStop}[phase];
  const linkedStop = {waiting: nextStop, racing: laterStop}[phase];
  // The page has moved on from this stop without an Out, although the runner may be asleep there.
  const openStop = stops.find(
    stop => stop.status === 'arrived' && stop.hasCrewAccess && stop !== leadStop,
  );
  const sheetStop = findStop(sheet?.stationId);
  const canEnterTimes = ({id}) =>
    state.role === 'crew' && nowMs >= outlook.startMs - (id === START_ID ? EARLY_START_MS : 0);
  const openStation = stationId => setSheet({stationId});
  const openForm = draft => setSheet({stationId: draft.stationId, draft});
  const assessCurrentEntry = entry => assessEntry(entry, session.getView(), formatters);

  function saveEntry(entry) {
    const timeMs = findCrewRecord(outlook.records, entry.stationId)?.[entry.fieldName] ?? null;
    const message = t(entry.timeMs === null ? 'entry.removed' : 'entry.saved', {
      label: t(`entry.kinds.${getEntryKind(entry)}.label`),
      name: findStop(entry.stationId).name,
      time: formatters.formatTime(entry.timeMs),
    });
    lockButtons();
    setSheet(null);
    setUndo({message, entry: {...entry, timeMs, undoneEntryMs: session.addEntry(entry)}});
  }

  function saveTap(field) {
    const entry = {...field, timeMs: session.getView().nowMs};
    const query = assessCurrentEntry(entry);
    if (query) openForm({...entry, query});
    else saveEntry(entry);
  }

  function skipLeadStop() {
    lockButtons();
    session.skipStation(leadStop.id);
  }

  function undoEntry() {
    setUndo(null);
    lockButtons();
    session.addEntry(undo.entry);
  }

  return (
    <div class="race race-link">
      <div class="details">
        <section class="hero summary" aria-labelledby="race-name">
          <RaceHeading state={state} description={description} />
          {phase === 'waiting' && <CountdownLead description={description} />}
          {phase === 'ended' && <EndingLead description={description} />}
          {phase === 'racing' && leadStop && (
            <StopLead stop={leadStop} description={description}>
              {canEnterTimes(leadStop) && (
                <EntryButtons
                  stop={leadStop}
                  isDisabled={isLocked}
                  onTap={saveTap}
                  onType={openForm}
                />
              )}
              {openStop && canEnterTimes(openStop) && (
                <button
                  class="button compact"
                  onClick={() => openForm({stationId: openStop.id, fieldName: 'departureMs'})}
                >
                  {t('entry.missingOut', {name: openStop.name})}
                </button>
              )}
              {leadStop.status === 'overdue' && laterStop && (
                <button class="button compact" disabled={isLocked} onClick={skipLeadStop}>
                  {t('lead.skip')}
                </button>
              )}
            </StopLead>
          )}
          <div class="last-entry" role="status">
            {undo && <span>{undo.message}</span>}
            {undo && (
              <button disabled={isLocked} onClick={undoEntry}>
                {t('entry.undo')}
              </button>
            )}
          </div>
          <QueueNotice view={view} />
          {linkedStop && (phase === 'racing' || linkedStop.hasCrewAccess) && (
            <LaterStopButton
              label={t(phase === 'waiting' ? 'lead.firstCrewStop' : 'lead.then')}
              stop={linkedStop}
              description={description}
              onOpen={openStation}
            />
          )}
        </section>
        {leadStop && hasStationDetails(leadStop) && (
          <Card title={leadStop.name}>
            <StationDetails stop={leadStop} formatters={formatters} />
          </Card>
        )}
        {phase === 'racing' && <ProgressCard description={description} />}
      </div>
      <div class="details">
        <StationList
          description={description}
          hint={t(`station.hints.${state.role}`)}
          onOpen={openStation}
        />
        {state.course && (
          <>
            <div class="hero map-card">
              <CourseMap key={state.course.line} state={state} description={description} />
            </div>
            <ProfileCard state={state} description={description} />
          </>
        )}
        <Footnote description={description} />
      </div>
      {sheetStop && (
        <Sheet
          title={sheetStop.name}
          label={
            sheet.draft ? t(`entry.kinds.${getEntryKind(sheet.draft)}.title`) : sheetStop.distance
          }
          onClose={() => setSheet(null)}
        >
          {sheet.draft ? (
            <EntryForm
              stop={sheetStop}
              draft={sheet.draft}
              description={description}
              onAssess={assessCurrentEntry}
              onSave={saveEntry}
            />
          ) : (
            <StationSummary
              stop={sheetStop}
              description={description}
              onEdit={canEnterTimes(sheetStop) && openForm}
            />
          )}
        </Sheet>
      )}
    </div>
  );
}
