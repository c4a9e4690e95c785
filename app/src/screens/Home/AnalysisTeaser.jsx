import {addCalendarDays, sortResultsNewestFirst} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {LoadingState, Section, Text} from '../../components/index.js';
import {useRaceResults} from '../../data/prediction/useRaceResults.js';
import {isBuildUpLoaded} from '../../data/results/loadRaceSplits.js';
import {useRaceAnalysis, useRaceWithResult} from '../../data/results/useRaceAnalysis.js';
import {useToday} from '../../data/useClock.js';
import {describeSummary} from '../../i18n/analysis/describeSummary.js';
import {formatDate} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {ResultSummaryCard} from './ResultSummaryCard.jsx';

function MainFinding({race, result}) {
  const formatters = useUnitFormatters();
  const {analysis, splitsStatus} = useRaceAnalysis(race, result, {isLocalOnly: true});
  if (splitsStatus === 'loading') return <LoadingState height={40} />;
  // A recording that is not on the phone might lead to another finding.
  if (splitsStatus !== 'measured' && splitsStatus !== 'unlinked') return null;
  if (!analysis.hasSplits && !analysis.abandon) return null;
  return <Text color="textMuted">{describeSummary(analysis, formatters)}</Text>;
}

/** The latest result on Home. It downloads nothing, and analyses only a race whose data launch loads. */
export function AnalysisTeaser() {
  const {t} = useTranslation();
  const today = useToday();
  // East of the phone it can already be tomorrow.
  const latest = sortResultsNewestFirst(useRaceResults()).find(
    ({race}) => race.date <= addCalendarDays(today, 1),
  );
  const {race, result} = useRaceWithResult(latest?.id);
  if (!race || !result) return null;
  return (
    <Section isProminent title={t('analysis.teaserTitle')}>
      <ResultSummaryCard
        testID="analysis-teaser"
        race={race}
        result={result}
        caption={t('results.raceAndDate', {name: race.name, date: formatDate(race.date, 'medium')})}
      >
        {isBuildUpLoaded(race, today) && <MainFinding race={race} result={result} />}
      </ResultSummaryCard>
    </Section>
  );
}
