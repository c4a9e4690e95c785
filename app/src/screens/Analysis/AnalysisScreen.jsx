import {useNavigation, useRoute} from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {
  IconButton,
  ListGroup,
  ListRow,
  LoadingState,
  Notice,
  Screen,
  Section,
  Text,
} from '../../components/index.js';
import {RankingEntry} from '../../components/races/RankingEntry.jsx';
import {useRaceAnalysis} from '../../data/results/useRaceAnalysis.js';
import {describeAnalysis} from '../../i18n/analysis/describeAnalysis.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {AdviceSection} from './AdviceSection.jsx';
import {AnalysisHero} from './AnalysisHero.jsx';
import {CalibrationSection} from './CalibrationSection.jsx';
import {LegSection} from './LegSection.jsx';
import {PlanChangeNotice} from './PlanChangeNotice.jsx';
import {RaceAgainButton} from './RaceAgainButton.jsx';
import {RaceMentalSection} from './RaceMentalSection.jsx';
import {ReasonQuestion} from './ReasonQuestion.jsx';
import {RecordingNotice} from './RecordingNotice.jsx';
import {ResultGuard} from './ResultGuard.jsx';
import {TimeSection} from './TimeSection.jsx';
import {WrittenSection} from './WrittenSection.jsx';

const REPORT_SECTIONS = ['pace', 'terrain', 'fatigue', 'comparison'];

function AnalysisContent({race, result}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isJustSaved = false} = useRoute().params;
  const {analysis, startPlan, calibrationEffect, splitsStatus, splitsError, reloadSplits} =
    useRaceAnalysis(race, result);
  const {headline, summary, recordingNote, sections, advice} = describeAnalysis(
    analysis,
    useUnitFormatters(),
  );
  const isLoading = splitsStatus === 'loading';
  const [editResult, pasteSplits, openSplits] = [
    'ResultEntry',
    'OfficialSplits',
    'ActualSplits',
  ].map(routeName => () => navigation.navigate(routeName, {raceId: race.id}));
  const {hasSplits, recording, elapsedS, isLevel, comparison} = analysis;
  const hasEffortPace = elapsedS !== null && (!isLevel || comparison !== null);
  const isCalibrationFirst = isJustSaved && calibrationEffect.hasCalibrated;
  const calibration = (
    <CalibrationSection effect={calibrationEffect} isFinished={Boolean(result.finishS)} />
  );

  return (
    <Screen
      title={t('analysis.title')}
      subtitle={race.name}
      headerActions={<IconButton icon={Pencil} label={t('results.edit')} onPress={editResult} />}
    >
      <AnalysisHero analysis={analysis} headline={headline} summary={isLoading ? null : summary} />
      <PlanChangeNotice race={race} startPlan={startPlan} />
      {!isLoading && (
        <WrittenSection name="abandon" paragraphs={sections.abandon}>
          <ReasonQuestion race={race} result={result} />
        </WrittenSection>
      )}
      {isCalibrationFirst && calibration}
      {isLoading ? (
        <LoadingState height={320} />
      ) : (
        <>
          {!recording && (
            <RecordingNotice
              analysis={analysis}
              result={result}
              status={splitsStatus}
              error={splitsError}
              onRetry={reloadSplits}
              onEditResult={editResult}
              onPasteSplits={pasteSplits}
            />
          )}
          {recordingNote && <Notice message={recordingNote} />}
          {hasSplits && <TimeSection analysis={analysis} />}
          <AdviceSection advice={advice} />
        </>
      )}
      {/* A sync can reload the recording, which must not close a sheet with typed text. */}
      {analysis.distanceM > 0 && <LegSection analysis={analysis} isLoading={isLoading} />}
      {!isLoading && (
        <>
          {hasSplits && (
            <ListGroup>
              {recording && (
                <ListRow
                  icon={ListOrdered}
                  title={t('analysis.splits.open')}
                  aria-label={t('analysis.splits.open')}
                  onPress={openSplits}
                />
              )}
              <ListRow
                icon={ClipboardPaste}
                title={t(
                  result.officialSplits.length > 0
                    ? 'analysis.officialSplits.edit'
                    : 'analysis.officialSplits.paste',
                )}
                onPress={pasteSplits}
              />
            </ListGroup>
          )}
          <Section title={t('analysis.sections.report')}>
            {REPORT_SECTIONS.map(name => (
              <WrittenSection key={name} name={name} paragraphs={sections[name]} />
            ))}
            {hasEffortPace && (
              <Text variant="caption" color="textMuted">
                {t('analysis.effortPaceNote')}
              </Text>
            )}
          </Section>
        </>
      )}
      {!isCalibrationFirst && calibration}
      <RankingEntry race={race} />
      <RaceMentalSection race={race} />
      <RaceAgainButton analysis={analysis} isLoading={isLoading} />
    </Screen>
  );
}

export function AnalysisScreen() {
  return <ResultGuard Content={AnalysisContent} />;
}
