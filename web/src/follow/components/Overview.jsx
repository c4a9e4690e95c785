import {t} from '../translate.js';
import {Metric} from './parts.jsx';

export const RaceHeading = ({state, description}) => (
  <div>
    <p class="label status">{description.status}</p>
    <h1 id="race-name">{state.race.name}</h1>
  </div>
);

export const RaceMetrics = ({description}) => (
  <>
    <dl class="metrics">
      <Metric class="lead-metric" label={description.distanceLabel}>
        <b>{description.distanceDone}</b> <span>{description.distanceTotal}</span>
      </Metric>
      <Metric label={description.elapsedLabel} value={description.elapsed} />
      <Metric label={description.finishLabel}>
        <b class="accent">{description.projectedFinish}</b>
      </Metric>
    </dl>
    <progress aria-label={t('progress.share')} value={description.progressShare} />
  </>
);

export const Footnote = ({description: {coordinates, footnote}}) => (
  <div class="caption footnote">
    {coordinates && (
      <p>
        {t('footnote.coordinates')} <strong>{coordinates}</strong>
      </p>
    )}
    <p>{footnote}</p>
  </div>
);
