import {useNavigation, useRoute} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {IconButton, LoadingState, Screen, Section, Text} from '../../components/index.js';
import {RankingEntry} from '../../components/races/RankingEntry.jsx';
import {useRaceAnalysis} from '../../data/results/useRaceAnalysis.js';
import {describeAnalysis} from '../../i18n/analysis/describeAnalysis.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {AdviceSection} from './AdviceSection.jsx';
import {AnalysisHero} from './AnalysisHero.jsx';
import {CalibrationSection} from './CalibrationSection.jsx';
import {RaceMentalSection} from './RaceMentalSection.jsx';
import {ResultGuard} from './ResultGuard.jsx';
import {TimeSection} from './TimeSection.jsx';
import {TotalsOnlyNotice} from './TotalsOnlyNotice.jsx';
import {WrittenSection} from './WrittenSection.jsx';

const REPORT_SECTIONS = ['pace', 'terrain', 'fatigue', 'comparison'];

function AnalysisContent({race, result}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isJustSaved = false} = useRoute().params;
  const {analysis, calibrationEffect, splitsStatus, splitsError, reloadSplits} = useRaceAnalysis(
    race,
    result,
  );
  const {headline, summary, sections, advice} = describeAnalysis(analysis, useUnitFormatters());
  const isLoading = splitsStatus === 'loading';
  const editResult = () => navigation.navigate('ResultEntry', {raceId: race.id});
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
      {!isLoading && <WrittenSection name="abandon" paragraphs={sections.abandon} />}
      {isJustSaved && calibration}
      {isLoading ? (
        <LoadingState height={320} />
      ) : (
        <>
          {analysis.hasSplits ? (
            <TimeSection analysis={analysis} />
          ) : (
            <TotalsOnlyNotice
              status={splitsStatus}
              error={splitsError}
              onRetry={reloadSplits}
              onEditResult={editResult}
            />
          )}
          <AdviceSection advice={advice} />
          <Section title={t('analysis.sections.report')}>
            {REPORT_SECTIONS.map(name => (
              <WrittenSection key={name} name={name} paragraphs={sections[name]} />
            ))}
            {analysis.elapsedS !== null && (
              <Text variant="caption" color="textMuted">
                {t('analysis.effortPaceNote')}
              </Text>
            )}
          </Section>
        </>
      )}
      {!isJustSaved && calibration}
      <RankingEntry race={race} />
      <RaceMentalSection race={race} />
    </Screen>
  );
}

export function AnalysisScreen() {
  return <ResultGuard Content={AnalysisContent} />;
}
