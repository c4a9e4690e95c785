import {t} from '../translate.js';
import {Card} from './parts.jsx';

function StationRow({stop, onOpen}) {
  const Row = onOpen ? 'button' : 'div';
  return (
    <li data-state={stop.state}>
      <Row class="stop" onClick={onOpen && (() => onOpen(stop.id))}>
        <span class="stop-marker" aria-hidden="true">
          {stop.number}
        </span>
        <span>
          <strong>{stop.name}</strong>
          <span class="caption">
            {stop.distance} {stop.hasCrewAccess && <span class="badge">{t('station.crew')}</span>}
          </span>
        </span>
        <span class="stop-time">
          <strong>{stop.time}</strong> <span class="caption">{stop.timeLabel}</span>
        </span>
        <span class="caption stop-schedule">
          {stop.scheduleTexts.map(text => (
            <span key={text}>{text}</span>
          ))}
        </span>
      </Row>
    </li>
  );
}

export const StationList = ({description, hint, onOpen}) => (
  <Card title={t('station.listTitle')} note={description.timeZoneNote}>
    <ol class="stops">
      {description.stops.map(stop => (
        <StationRow key={stop.id} stop={stop} onOpen={onOpen} />
      ))}
    </ol>
    {hint && <p class="caption">{hint}</p>}
  </Card>
);
