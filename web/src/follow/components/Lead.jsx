// The hero of a race link: the countdown, the next crew stop or the end of the race.
import {MINUTE_MS, formatDurationWithUnits, formatStopwatch, joinDetails} from '@ridgepace/shared';
import {describeExpected} from '../describeStation.js';
import {describeWait, formatCountdown, formatTimeSpan} from '../formatters.js';
import {t} from '../translate.js';
import {Icon, Metric} from './parts.jsx';
import {ArrivalMetrics} from './StationDetails.jsx';

const CHEVRON_PATH = 'm9 6 6 6-6 6';

export const isDeadlineNow = (stop, nowMs) => stop.crewDeadlineMs - nowMs < MINUTE_MS;

/** Sets the numbers of `text` large, and its words small. */
const Figure = ({text, ...props}) => (
  <Metric class="lead-metric" {...props}>
    {/\d/.test(text) ? (
      text.split(/\s/).map(part => [/\d/.test(part) ? <b>{part}</b> : <span>{part}</span>, ' '])
    ) : (
      <b>{text}</b>
    )}
  </Metric>
);

const Statement = ({name}) => (
  <div class="statement">
    <b>{t(`lead.${name}.title`)}</b>
    <p>{t(`lead.${name}.text`)}</p>
  </div>
);

function StopFigures({stop, description}) {
  const {formatters, nowMs} = description;
  const isPresent = stop.status === 'arrived';
  const hasDeadline = stop.status !== 'overdue' && stop.crewDeadlineMs !== null;
  // A stop that overruns uses the margin up, also without news from the runner's phone.
  const remainingS = 60 * Math.floor((stop.cutoffMs - nowMs) / MINUTE_MS);
  const marginS = isPresent ? Math.min(stop.marginS, remainingS) : stop.marginS;
  return (
    <>
      {!isPresent && !hasDeadline && (
        <Statement name={stop.status === 'overdue' ? 'overdue' : 'unplanned'} />
      )}
      <dl class="metrics">
        {isPresent && (
          <Figure
            label={t('lead.stoppedFor')}
            text={formatTimeSpan(Math.max(0, nowMs - stop.arrivalMs))}
            detail={joinDetails([
              t('lead.arrivedAt', {time: stop.time}),
              stop.stopS >= 60 &&
                t('lead.plannedStop', {duration: formatDurationWithUnits(stop.stopS)}),
            ])}
          />
        )}
        {hasDeadline && (
          <Figure
            label={t('lead.deadline')}
            text={
              isDeadlineNow(stop, nowMs)
                ? t('time.now')
                : formatters.formatArrival(stop.crewDeadlineMs)
            }
            detail={describeWait(stop.crewDeadlineMs, nowMs)}
          />
        )}
        <ArrivalMetrics stop={{...stop, marginS}} description={description} />
      </dl>
    </>
  );
}

/** One line for a stop that the page does not lead with yet. */
export function LaterStopButton({label, stop, description: {formatters, nowMs}, onOpen}) {
  const time = formatters.formatArrival(stop.crewDeadlineMs);
  return (
    <button class="later-stop" onClick={() => onOpen(stop.id)}>
      <span>
        <span class="label">{label}</span>
        <strong>{stop.name}</strong>
        <span class="caption">
          {isDeadlineNow(stop, nowMs)
            ? describeExpected(stop, formatters, nowMs)
            : t('lead.deadlineAt', {time})}
        </span>
      </span>
      <Icon path={CHEVRON_PATH} />
    </button>
  );
}

export function StopLead({stop, description, children}) {
  const labelName =
    stop.status === 'arrived' ? 'present' : stop.hasCrewAccess ? 'nextCrewStop' : 'next';
  const label = t(`lead.${labelName}`);
  return (
    <section class="lead" aria-label={label}>
      <div>
        <p class="label">{joinDetails([label, stop.distance])}</p>
        <h2>{stop.name}</h2>
      </div>
      <StopFigures stop={stop} description={description} />
      {children}
    </section>
  );
}

export function CountdownLead({description}) {
  const {outlook, formatters, nowMs} = description;
  const {startMs} = outlook;
  return (
    <dl class="metrics">
      <Figure label={t('progress.startsIn')} text={formatCountdown(startMs - nowMs)} />
      <Metric
        label={t('station.start')}
        value={formatters.formatArrival(startMs)}
        detail={formatters.formatDay(startMs)}
      />
      <Metric
        label={description.finishLabel}
        value={description.projectedFinish}
        detail={description.stops.at(-1).distance}
      />
    </dl>
  );
}

export function EndingLead({description: {outlook, stops, formatters}}) {
  const {finishS, timeMs} = outlook.ending;
  if (finishS !== null) {
    const detail = t('lead.finishedAt', {time: formatters.formatTime(timeMs)});
    return (
      <dl class="metrics">
        <Figure label={t('progress.finishTime')} text={formatStopwatch(finishS)} detail={detail} />
      </dl>
    );
  }
  const lastStop = stops.findLast(stop => stop.number && stop.time);
  return (
    <>
      <Statement name="withdrawn" />
      {lastStop && (
        <dl class="metrics">
          <Metric label={t('lead.lastCheckpoint')} value={lastStop.name} detail={lastStop.time} />
        </dl>
      )}
    </>
  );
}
