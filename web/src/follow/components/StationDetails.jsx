import {describeCutoff, describeExpected, describeWindow} from '../describeStation.js';
import {buildMapUrl} from '../raceLink/buildMapUrl.js';
import {t} from '../translate.js';
import {Icon, Metric} from './parts.jsx';

const PIN_PATH = 'M12 21s7-6.2 7-11a7 7 0 0 0-14 0c0 4.8 7 11 7 11zM12 9.5v1';

export const hasStationDetails = ({note, hasPacer, meal, bag, lat}) =>
  Boolean(note || hasPacer || meal?.length || bag) || lat != null;

const ItemList = ({title, items}) =>
  items?.length > 0 && (
    <div>
      <h3 class="label">{title}</h3>
      <ul class="items">
        {items.map((item, index) => (
          <li key={index}>{item}</li>
        ))}
      </ul>
    </div>
  );

/** A family link has only the coordinates. */
export function StationDetails({stop, formatters}) {
  const {note, hasPacer, meal, bag, lat, lon} = stop;
  return (
    <>
      {lat != null && (
        <div class="location">
          <a class="button compact" href={buildMapUrl(stop, navigator.userAgent)}>
            <Icon path={PIN_PATH} />
            {t('details.openMap')}
          </a>
          <span class="caption">{`${lat.toFixed(5)}, ${lon.toFixed(5)}`}</span>
        </div>
      )}
      {note && <p class="note">{note}</p>}
      {hasPacer && <strong class="accent">{t('details.pacer')}</strong>}
      <ItemList title={t('details.meal')} items={meal} />
      {bag && (
        <ItemList
          title={t('details.bag', {distance: formatters.formatDistance(bag.distanceM)})}
          items={bag.contents}
        />
      )}
    </>
  );
}

/** The expected time with its window, and the cut-off with its margin, as items of a `dl`. */
export function ArrivalMetrics({stop, description: {formatters, nowMs}}) {
  const cutoff = describeCutoff(stop, formatters);
  return (
    <>
      {stop.expectedMs != null && stop.status !== 'overdue' && (
        <Metric
          label={t('station.expected')}
          value={describeExpected(stop, formatters, nowMs)}
          detail={describeWindow(stop, formatters, nowMs)}
        />
      )}
      {cutoff && <Metric label={t('station.cutoff')} {...cutoff} />}
    </>
  );
}
