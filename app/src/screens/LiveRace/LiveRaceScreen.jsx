import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import FlagOff from 'lucide-react-native/icons/flag-off';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, ListGroup, ListRow, Row, Screen} from '../../components/index.js';
import {LockHint} from '../../components/recording/BatteryNotices.jsx';
import {DiscardRow} from '../../components/recording/DiscardRow.jsx';
import {EndedRecordingState} from '../../components/recording/EndedRecordingState.jsx';
import {
  BlockedAlertsNotice,
  RecordingNotices,
} from '../../components/recording/RecordingNotices.jsx';
import {useLiveRace, useLiveRaceActions} from '../../data/live/race/useLiveRace.js';
import {useLiveWeather} from '../../data/live/race/useLiveWeather.js';
import {useWakeLock} from '../../data/useWakeLock.js';
import {formatRaceTime} from '../../i18n/formatters.js';
import {ActualStartSheet} from './ActualStartSheet.jsx';
import {CourseNotice} from './CourseNotice.jsx';
import {LinkRenewalNotice} from './LinkRenewalNotice.jsx';
import {LiveProfileCard} from './LiveProfileCard.jsx';
import {LiveRaceHero} from './LiveRaceHero.jsx';
import {LiveWeatherCard} from './LiveWeatherCard.jsx';
import {NextStopCard} from './NextStopCard.jsx';
import {NutritionCueCard} from './NutritionCueCard.jsx';
import {ProgressCorrectionSheet} from './ProgressCorrectionSheet.jsx';
import {LateStartNotice, UncertainLapNotice} from './ProgressNotices.jsx';
import {SharePositionCard} from './SharePositionCard.jsx';
import {useRaceEnding} from './useRaceEnding.js';

// Sharing is set up on the start line, so it leads there and then gives way to the race figures.
const START_AREA_M = 200;

function LiveRaceContent({liveRace, onOpenPlan}) {
  const {t} = useTranslation();
  const {discardRace} = useLiveRaceActions();
  const {recording, plan, outlook} = liveRace;
  const {race, profile} = plan;
  const {progressM, finishArrival} = recording.details.progress;
  const weather = useLiveWeather(liveRace);
  const [isEditingStart, setIsEditingStart] = useState(false);
  const [isCorrecting, setIsCorrecting] = useState(false);
  useWakeLock();
  const isAtStart = progressM < START_AREA_M;
  const shareCard = (
    <SharePositionCard key="share" race={race} targetS={plan.targetS} startMs={recording.startMs} />
  );

  return (
    <>
      <RecordingNotices />
      <CourseNotice recording={recording} profile={profile} />
      <LateStartNotice {...liveRace} />
      {Boolean(recording.details.uncertainSinceMs) && (
        <UncertainLapNotice {...liveRace} onChange={() => setIsCorrecting(true)} />
      )}
      <LinkRenewalNotice race={race} />
      <LiveRaceHero {...liveRace} />
      {isAtStart && shareCard}
      {!finishArrival && (
        <>
          <NextStopCard race={race} stops={outlook.stops} />
          <NutritionCueCard
            recording={recording}
            outlook={outlook}
            temperatureC={weather.rows[0].forecast?.temperatureC ?? race.expectedHighC}
          />
        </>
      )}
      {profile.hasCourse && <LiveProfileCard plan={plan} progressM={progressM} />}
      <LiveWeatherCard race={race} weather={weather} />
      {!isAtStart && shareCard}
      <BlockedAlertsNotice message={t('live.alertsBlocked')} />
      <ListGroup>
        <ListRow icon={Route} title={t('live.openPlan')} onPress={onOpenPlan} />
        <ListRow
          icon={Clock}
          title={t('live.actualStart.title')}
          value={formatRaceTime(race, recording.startMs)}
          onPress={() => setIsEditingStart(true)}
        />
        <ListRow
          icon={Repeat}
          title={t('live.correction.title')}
          onPress={() => setIsCorrecting(true)}
        />
        <DiscardRow onDiscard={discardRace} />
      </ListGroup>
      <LockHint />
      {isCorrecting && (
        <ProgressCorrectionSheet {...liveRace} onClose={() => setIsCorrecting(false)} />
      )}
      {isEditingStart && (
        <ActualStartSheet
          race={race}
          recording={recording}
          isAtStart={isAtStart}
          onClose={() => setIsEditingStart(false)}
        />
      )}
    </>
  );
}

export function LiveRaceScreen({navigation}) {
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
      footer={
        <Row isWrapping gap="sm">
          <Button
            variant="danger"
            label={t('live.abandoned.action')}
            style={{flexGrow: 1}}
            onPress={() => confirmEnding('abandoned')}
          />
          <Button
            icon={Flag}
            label={t('live.finished.action')}
            style={{flexGrow: 2}}
            onPress={() => confirmEnding('finished')}
          />
        </Row>
      }
    >
      <LiveRaceContent
        liveRace={liveRace}
        onOpenPlan={() => navigation.navigate('RacePlan', {raceId: plan.race.id})}
      />
    </Screen>
  );
}
