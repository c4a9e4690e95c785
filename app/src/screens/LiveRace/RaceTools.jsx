import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import Target from 'lucide-react-native/icons/target';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow} from '../../components/index.js';
import {RaceLinksRow} from '../../components/raceLinks/RaceLinkRows.jsx';
import {DiscardRow} from '../../components/recording/DiscardRow.jsx';
import {useLiveRaceActions} from '../../data/live/race/useLiveRace.js';
import {formatHoursMinutes, formatRaceTime} from '../../i18n/formatters.js';
import {ActualStartSheet} from './ActualStartSheet.jsx';
import {PassagesSheet} from './PassagesSheet.jsx';
import {ProgressCorrectionSheet} from './ProgressCorrectionSheet.jsx';
import {TargetSheet} from './TargetSheet.jsx';

const SHEETS = {
  target: TargetSheet,
  passages: PassagesSheet,
  start: ActualStartSheet,
  correction: ProgressCorrectionSheet,
};

/** The rows that change or correct the race, and the open sheet: `sheetName` is a key of SHEETS, or null. */
export function RaceTools({liveRace, isAtStart, sheetName, onSheetChange}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {discardRace} = useLiveRaceActions();
  const {recording, plan} = liveRace;
  const OpenSheet = SHEETS[sheetName];
  return (
    <>
      <ListGroup>
        <ListRow
          icon={Target}
          title={t('live.target.title')}
          value={plan.targetS && formatHoursMinutes(plan.targetS)}
          onPress={() => onSheetChange('target')}
        />
        {plan.checkpoints.length > 0 && (
          <ListRow
            icon={ListChecks}
            title={t('live.passages.title')}
            onPress={() => onSheetChange('passages')}
          />
        )}
        <ListRow
          icon={Route}
          title={t('live.openPlan')}
          onPress={() => navigation.navigate('RacePlan', {raceId: plan.race.id})}
        />
        {recording.isGpsOff && <RaceLinksRow raceId={plan.race.id} />}
        <ListRow
          icon={Clock}
          title={t('live.actualStart.title')}
          value={formatRaceTime(plan.race, recording.startMs)}
          onPress={() => onSheetChange('start')}
        />
        {!recording.isGpsOff && (
          <ListRow
            icon={Repeat}
            title={t('live.correction.title')}
            onPress={() => onSheetChange('correction')}
          />
        )}
        <DiscardRow onDiscard={discardRace} />
      </ListGroup>
      {OpenSheet && (
        <OpenSheet {...liveRace} isAtStart={isAtStart} onClose={() => onSheetChange(null)} />
      )}
    </>
  );
}
