import {createArrivalPredictor} from './predictArrival.js';
import {computeCurveS} from './timeShare.js';

// A stop without a recorded departure is assumed to last as planned, unless the running time around it
// would then be under this share of the target's.
const MIN_RUNNING_SHARE = 0.75;

/**
 * `predictArrival` at the end of each of a schedule's `legs`, with extra stops; null up to the last
 * passage. `target` is `{baseS, targetSd}`. `passages` are `{legIndex, arrivalS, departureS}`, where
 * `departureS` is optional.
 */
export function projectArrivals({target: {baseS, targetSd}, legs, passages = []}) {
  const passagesByIndex = new Map(passages.map(passage => [passage.legIndex, passage]));
  const lastPassedIndex = Math.max(-1, ...passagesByIndex.keys());
  const basePassages = [];
  let takenS = 0;
  let assumedS = 0;
  let predictAt;

  function addPassage({effortShare}, {arrivalS}) {
    const previous = basePassages.at(-1) ?? {effortShare: 0, elapsedS: 0};
    const expectedS =
      computeCurveS(effortShare, baseS) - computeCurveS(previous.effortShare, baseS);
    const spareS = arrivalS - takenS - previous.elapsedS - MIN_RUNNING_SHARE * expectedS;
    takenS += Math.min(assumedS, Math.max(0, spareS));
    assumedS = 0;
    basePassages.push({effortShare, elapsedS: arrivalS - takenS});
  }

  function projectWindow({effortShare}) {
    predictAt ??= createArrivalPredictor({passages: basePassages, targetS: baseS, targetSd});
    const base = predictAt(effortShare);
    const extraS = takenS + assumedS;
    return {
      arrivalS: Math.round(base.arrivalS + extraS),
      earlyS: Math.round(base.earlyS + extraS),
      lateS: Math.round(base.lateS + extraS),
      crewDeadlineS: Math.round(base.crewDeadlineS + extraS),
    };
  }

  return legs.map((leg, index) => {
    const passage = passagesByIndex.get(index);
    if (passage) addPassage(leg, passage);
    const arrivalWindow = index > lastPassedIndex ? projectWindow(leg) : null;
    if (passage?.departureS == null) assumedS += leg.extraStopS;
    else takenS += Math.max(0, passage.departureS - passage.arrivalS - leg.usualStopS);
    return arrivalWindow;
  });
}
