import {recountActivityInSteps} from '@ridgepace/shared';
import {useCallback} from 'react';
import {runStepsAsync} from '../../lib/runStepsAsync.js';
import {useServices} from '../contexts.js';
import {useAsyncValue} from '../useAsyncValue.js';

/**
 * The parts of `member`'s own `track` that count although they were not on foot: the runner restored them,
 * or the activity was saved without that check. Drift alone is not worth a question.
 */
export function useCountedRides(member, track) {
  const {clock} = useServices();
  const {kind} = member;
  const isChecked = Boolean(member.track) && member.omittedParts.length === 0;
  const {value} = useAsyncValue(
    useCallback(
      () =>
        isChecked &&
        track &&
        runStepsAsync(recountActivityInSteps({fields: {kind}, track}, {isOnFootOnly: true}), {
          clock,
        }),
      [clock, isChecked, kind, track],
    ),
  );
  // A track with omitted parts belongs to figures that were cropped in their source.
  const parts =
    (isChecked && !track?.omittedParts.length && value && value.fields.omittedParts) || [];
  return member.hasRestoredParts || parts.some(part => part.reason !== 'drift') ? parts : [];
}
