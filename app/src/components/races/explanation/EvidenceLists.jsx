import {useNavigation} from '@react-navigation/native';
import {REFERENCE_RULES, getLocalDate} from '@ridgepace/shared';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRunConfirmation} from '../../../data/prediction/useEstimateDetails.js';
import {formatTimeDifference} from '../../../i18n/analysis/analysisFormatters.js';
import {formatDate, formatDuration, joinDetails} from '../../../i18n/formatters.js';
import {useUnitFormatters} from '../../../i18n/useUnitFormatters.js';
import {useTheme} from '../../../theme/index.js';
import {Button, Column, ListGroup, ListRow, Section, Text, useAction} from '../../index.js';
import {ActivityLinkRow} from '../ActivityLinkRow.jsx';

const COLLAPSED_ROW_COUNT = 3;

/** A section with a `hint` and the first rows of `items`. `children` follow the rows. */
function EvidenceSection({title, hint, items, renderItem, children, testID}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && items.length > COLLAPSED_ROW_COUNT + 1;
  const showAll = {
    label: t('prediction.why.showAll', {itemCount: items.length}),
    onPress: () => setIsExpanded(true),
  };
  return (
    <Section title={title} action={isCollapsed && showAll} testID={testID}>
      <Text color="textMuted">{hint}</Text>
      <ListGroup>
        {items.slice(0, isCollapsed ? COLLAPSED_ROW_COUNT : Infinity).map(renderItem)}
        {children}
      </ListGroup>
    </Section>
  );
}

export function BestRunList({bestRuns, runCount}) {
  const {t} = useTranslation();
  return (
    <EvidenceSection
      testID="best-runs"
      title={t('prediction.why.runs.title')}
      hint={t('prediction.why.runs.hint', {...REFERENCE_RULES, runCount})}
      items={bestRuns}
      renderItem={({activity, equivalentS}) => (
        <ActivityLinkRow
          key={activity.id}
          activity={activity}
          note={t('prediction.why.runs.worth', {time: formatDuration(equivalentS)})}
        />
      )}
    />
  );
}

function FinishRow({finish: {race, activityId, startMs, finishS, effectS}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDistance} = useUnitFormatters();
  // An activity that is tagged as a race has no race record.
  const target = race.id ? ['Analysis', {raceId: race.id}] : ['ActivityDetail', {activityId}];
  return (
    <ListRow
      title={race.name ?? t('prediction.why.results.tagged')}
      subtitle={joinDetails([
        formatDate(race.date ?? getLocalDate(startMs), 'medium'),
        formatDistance(race.distanceM),
        formatDuration(finishS),
      ])}
      onPress={() => navigation.navigate(...target)}
    >
      {effectS !== null && (
        <Text variant="captionStrong">
          {t(effectS === 0 ? 'prediction.why.results.noEffect' : 'prediction.why.results.effect', {
            difference: formatTimeDifference(effectS),
          })}
        </Text>
      )}
    </ListRow>
  );
}

export function FinishList({finishes, canAdd}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EvidenceSection
      testID="earlier-results"
      title={t('prediction.why.results.title')}
      hint={t('prediction.why.results.hint', {count: finishes.length})}
      items={finishes}
      renderItem={finish => <FinishRow key={finish.race.id ?? finish.activityId} finish={finish} />}
    >
      {canAdd && (
        <ListRow
          icon={Plus}
          color="accent"
          title={t('results.past.add')}
          trailing={false}
          onPress={() => navigation.navigate('PastResult')}
        />
      )}
    </EvidenceSection>
  );
}

function DoubtfulRunRow({activity, cause}) {
  const {t} = useTranslation();
  const {spacing} = useTheme();
  const setRunConfirmed = useRunConfirmation();
  const isConfirmed = cause === 'confirmed';
  const [toggleConfirmation, isPending] = useAction(() => setRunConfirmed(activity, !isConfirmed));
  return (
    <Column gap="none">
      <ActivityLinkRow activity={activity} note={t(`prediction.why.doubtful.causes.${cause}`)} />
      {(isConfirmed || cause === 'outlier') && (
        <Button
          isCompact
          variant="secondary"
          label={t(
            isConfirmed ? 'prediction.why.doubtful.undo' : 'prediction.why.doubtful.confirm',
          )}
          isPending={isPending}
          style={{marginBottom: spacing.md}}
          onPress={toggleConfirmation}
        />
      )}
    </Column>
  );
}

export function DoubtfulRunList({doubtfulRuns}) {
  const {t} = useTranslation();
  return (
    <EvidenceSection
      testID="doubtful-runs"
      title={t('prediction.why.doubtful.title')}
      hint={t('prediction.why.doubtful.hint')}
      items={doubtfulRuns}
      renderItem={run => <DoubtfulRunRow key={run.activity.id} {...run} />}
    />
  );
}
