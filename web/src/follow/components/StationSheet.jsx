import {FINISH_ID, START_ID} from '@ridgepace/shared';
import {useLayoutEffect, useRef} from 'preact/hooks';
import {isSetByRunner} from '../raceLink/assessEntry.js';
import {t} from '../translate.js';
import {isDeadlineNow} from './Lead.jsx';
import {IconButton, Metric} from './parts.jsx';
import {ArrivalMetrics, StationDetails} from './StationDetails.jsx';

const CLOSE_PATH = 'M6 6l12 12M18 6 6 18';
const FIELD_NAMES = {[START_ID]: ['departureMs'], [FINISH_ID]: ['arrivalMs']};

/** A section of the catalogue's `entry.kinds`. */
export const getEntryKind = ({stationId, fieldName}) =>
  Object.hasOwn(FIELD_NAMES, stationId) ? stationId : fieldName === 'arrivalMs' ? 'in' : 'out';

export function Sheet({label, title, onClose, children}) {
  const dialogRef = useRef(null);
  useLayoutEffect(() => dialogRef.current.showModal(), []);
  return (
    <dialog
      ref={dialogRef}
      class="sheet"
      aria-modal
      aria-labelledby="sheet-title"
      onClose={onClose}
    >
      <div class="sheet-header">
        <div>
          <p class="label">{label}</p>
          <h2 id="sheet-title">{title}</h2>
        </div>
        <IconButton
          label={t('entry.close')}
          path={CLOSE_PATH}
          onClick={() => dialogRef.current.close()}
        />
      </div>
      <div class="sheet-content" tabIndex={0}>
        {children}
      </div>
    </dialog>
  );
}

function PassageRow({field, stop, description, onEdit}) {
  const kind = getEntryKind(field);
  const timeMs = stop[field.fieldName];
  const isLocked = isSetByRunner(description.outlook.records, field);
  if (timeMs === null && !onEdit) return null;
  return (
    <div class="passage">
      <dl class="metrics">
        <Metric
          label={t(`entry.kinds.${kind}.label`)}
          value={description.formatters.formatTime(timeMs)}
          detail={isLocked && t('entry.setByRunner')}
        />
      </dl>
      {onEdit && !isLocked && (
        <button class="button compact" onClick={() => onEdit(field)}>
          {t(`entry.kinds.${kind}.${timeMs === null ? 'add' : 'change'}`)}
        </button>
      )}
    </div>
  );
}

/** `onEdit({stationId, fieldName})` is absent while this link cannot enter times. */
export function StationSummary({stop, description, onEdit}) {
  const {formatArrival} = description.formatters;
  const fieldNames = stop.number ? ['arrivalMs', 'departureMs'] : FIELD_NAMES[stop.id];
  return (
    <>
      <dl class="metrics paired">
        {stop.crewDeadlineMs && !isDeadlineNow(stop, description.nowMs) && (
          <Metric label={t('lead.deadline')}>
            <b class="accent">{formatArrival(stop.crewDeadlineMs)}</b>
          </Metric>
        )}
        <ArrivalMetrics stop={stop} description={description} />
        <Metric label={t('station.planned')} value={formatArrival(stop.plannedMs)} />
      </dl>
      {fieldNames.map(fieldName => (
        <PassageRow
          key={fieldName}
          field={{stationId: stop.id, fieldName}}
          {...{stop, description, onEdit}}
        />
      ))}
      <StationDetails stop={stop} formatters={description.formatters} />
    </>
  );
}
