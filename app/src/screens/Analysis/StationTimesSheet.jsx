import {clampNumber, computeStationBounds} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {PassageSheet} from '../../components/races/PassageSheet.jsx';
import {usePassageCorrection} from '../../data/results/usePassageCorrection.js';
import {getRowName} from '../../i18n/analysis/describeLocations.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

/** Adds or corrects the times of a `station` of `analysis`, between those of its timed neighbours. */
export function StationTimesSheet({analysis: {race, stations}, station, onClose}) {
  const {t} = useTranslation();
  const formatters = useUnitFormatters();
  const {startMs, saveTimes} = usePassageCorrection(race.id, station.id);
  const getTimeMs = timeS => Math.round(startMs + timeS * 1000);
  const {fromS, toS} = computeStationBounds(stations, station);
  const arrivalS = clampNumber(station.arrivalS ?? station.plannedArrivalS, fromS, toS);
  return (
    <PassageSheet
      race={race}
      title={getRowName(station, formatters)}
      passage={{
        arrivalMs: getTimeMs(arrivalS),
        departureMs: station.stopS === null ? null : getTimeMs(arrivalS + station.stopS),
      }}
      bounds={{fromMs: getTimeMs(fromS), toMs: getTimeMs(toS)}}
      suggestedDepartureMs={getTimeMs(Math.min(toS, arrivalS + station.plannedStopS))}
      departureLabel={t('analysis.stations.hasDeparture')}
      onSave={saveTimes}
      onClose={onClose}
    />
  );
}
