import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/index.js';
import {BatteryNotice, LockHint} from '../../components/recording/BatteryNotices.jsx';
import {
  BlockedAlertsNotice,
  RecordingNotices,
} from '../../components/recording/RecordingNotices.jsx';
import {useSessionState} from '../../data/contexts.js';
import {useLiveWeather} from '../../data/live/race/useLiveWeather.js';
import {useWakeLock} from '../../data/useWakeLock.js';
import {CourseNotice} from './CourseNotice.jsx';
import {LinkRenewalNotice} from './LinkRenewalNotice.jsx';
import {LiveProfileCard} from './LiveProfileCard.jsx';
import {LiveRaceHero} from './LiveRaceHero.jsx';
import {LiveWeatherCard} from './LiveWeatherCard.jsx';
import {NutritionCueCard} from './NutritionCueCard.jsx';
import {ProgressNotice} from './ProgressNotice.jsx';
import {RaceProgressCard} from './RaceProgressCard.jsx';
import {RaceTools} from './RaceTools.jsx';
import {SharePositionCard} from './SharePositionCard.jsx';
import {SignInNotice} from './SignInNotice.jsx';
import {StartCheckCard} from './StartCheckCard.jsx';
import {PassedStationCard} from './StationButtons.jsx';
import {NextStation} from './StationFigures.jsx';
import {StationSuppliesCard} from './StationSuppliesCard.jsx';

const START_AREA_M = 200;

export function LiveRaceContent({liveRace}) {
  const {t} = useTranslation();
  const {isRefused} = useSessionState();
  const {recording, plan, outlook, nowMs} = liveRace;
  const {race, profile, targetS} = plan;
  const {progressM, current, next} = outlook;
  const {startMs, details} = recording;
  const hasGps = !recording.isGpsOff;
  const weather = useLiveWeather(liveRace);
  const [sheetName, setSheetName] = useState(null);
  useWakeLock(hasGps);
  const isAtStart = Math.max(progressM, details.progress.furthest.progressM) < START_AREA_M;
  const isLost = details.isOffCourse && progressM > 0 && !details.guard.hold;
  const nearbyCheckpoint = current?.checkpoint ?? (next?.isDue && next.checkpoint);
  const progressCard = <RaceProgressCard key="progress" {...liveRace} />;

  return (
    <>
      {hasGps && <RecordingNotices hasBatteryNotice={false} />}
      <CourseNotice recording={recording} profile={profile} />
      {isLost && progressCard}
      <LiveRaceHero {...liveRace} />
      <SignInNotice />
      {!isRefused && <LinkRenewalNotice race={race} />}
      <ProgressNotice liveRace={liveRace} onSheetChange={setSheetName} />
      {hasGps && isAtStart && <StartCheckCard {...{race, targetS, startMs}} />}
      {nearbyCheckpoint && <StationSuppliesCard plan={plan} checkpoint={nearbyCheckpoint} />}
      <PassedStationCard {...liveRace} />
      {hasGps && !isAtStart && <BatteryNotice />}
      {next && (current || next.isDue || nowMs < startMs) && (
        <Card>
          <NextStation {...liveRace} />
        </Card>
      )}
      {next && (
        <NutritionCueCard
          {...liveRace}
          temperatureC={weather.rows[0].forecast?.temperatureC ?? race.expectedHighC}
        />
      )}
      {!isLost && progressCard}
      {hasGps && <SharePositionCard {...{race, targetS, startMs}} />}
      {profile.hasCourse && <LiveProfileCard plan={plan} progressM={progressM} />}
      <LiveWeatherCard race={race} weather={weather} />
      {hasGps && !isAtStart && <BlockedAlertsNotice message={t('live.alertsBlocked')} />}
      <RaceTools {...{liveRace, isAtStart, sheetName}} onSheetChange={setSheetName} />
      {hasGps && <LockHint />}
    </>
  );
}
