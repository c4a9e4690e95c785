import Flag from 'lucide-react-native/icons/flag';
import FlagOff from 'lucide-react-native/icons/flag-off';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Row, Screen} from '../../components/index.js';
import {EndedRecordingState} from '../../components/recording/EndedRecordingState.jsx';
import {useLiveRace} from '../../data/live/race/useLiveRace.js';
import {LiveRaceContent} from './LiveRaceContent.jsx';
import {useRaceEnding} from './useRaceEnding.js';

const LAST_STRETCH_M = 500;

/** Both ask before they act. Finish becomes the main action only when it is due. */
function EndingButtons({liveRace: {recording, outlook}, onPress}) {
  const {t} = useTranslation();
  const isLastLeg = !outlook.current && !outlook.next?.checkpoint;
  const isDue = recording.isGpsOff
    ? isLastLeg
    : outlook.stations.at(-1).remainingM < LAST_STRETCH_M;
  return (
    <Row isWrapping gap="sm">
      <Button
        isCompact={!isDue}
        variant="muted"
        label={t('live.abandoned.action')}
        style={{flexGrow: 1}}
        onPress={() => onPress('abandoned')}
      />
      <Button
        isCompact={!isDue}
        variant={isDue ? 'primary' : 'muted'}
        icon={Flag}
        label={t('live.finished.action')}
        style={{flexGrow: isDue ? 2 : 1}}
        onPress={() => onPress('finished')}
      />
    </Row>
  );
}

export function LiveRaceScreen() {
  const {t} = useTranslation();
  const liveRace = useLiveRace();
  const {recording, plan} = liveRace;
  const {confirmEnding, saveRace, isSaving} = useRaceEnding(liveRace);

  if (recording?.endMs !== null) {
    return (
      <Screen title={t('live.title')}>
        <EndedRecordingState recording={recording} isSaving={isSaving} onSave={saveRace} />
      </Screen>
    );
  }
  if (!plan) {
    return (
      <Screen title={t('live.title')} subtitle={recording.name}>
        <EmptyState
          icon={FlagOff}
          tone="warning"
          title={t('live.deleted.title')}
          message={t('live.deleted.message')}
        >
          <Button label={t('live.deleted.action')} onPress={() => saveRace('abandoned')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('live.title')}
      subtitle={plan.race.name}
      footer={<EndingButtons liveRace={liveRace} onPress={confirmEnding} />}
    >
      <LiveRaceContent liveRace={liveRace} />
    </Screen>
  );
}
