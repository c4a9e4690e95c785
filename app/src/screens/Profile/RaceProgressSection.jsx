import {useNavigation} from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DivergingBar} from '../../components/charts/DivergingBar.jsx';
import {Column, ListGroup, Row, Section, Text, Touchable} from '../../components/index.js';
import {useFinishHistory} from '../../data/progress/useProgress.js';
import {getDifferenceColor, prefixSign} from '../../i18n/analysis/analysisFormatters.js';
import {formatDate, formatDuration, formatNumber, joinDetails} from '../../i18n/formatters.js';
import {formatFinishTime} from '../../i18n/racePlan/timeLabels.js';
import {useTheme} from '../../theme/index.js';
import {EmptySectionCard} from './EmptySectionCard.jsx';

const COLLAPSED_RACE_COUNT = 5;
// The axis always spans this much on both sides, so that a small error looks small.
const MIN_AXIS_PCT = 15;

function RaceProgressRow({finish, axisValues}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {spacing} = useTheme();
  const {race, finishS, finishEstimate, prediction, differenceS, differencePct} = finish;
  return (
    <Touchable
      testID="race-progress"
      style={{gap: spacing.sm, paddingVertical: spacing.lg}}
      onPress={() => navigation.navigate('Analysis', {raceId: race.id})}
    >
      <Text variant="bodyStrong">{race.name}</Text>
      <Row justify="space-between" align="baseline" style={{marginTop: -spacing.sm}}>
        <Text color="textMuted">
          {joinDetails([formatDate(race.date, 'medium'), formatDuration(finishS)])}
        </Text>
        {finishEstimate && (
          <Text
            variant="subheading"
            color={getDifferenceColor(differenceS)}
            style={{flexShrink: 0}}
          >
            {prefixSign(differenceS, `${formatNumber(Math.abs(differencePct), 1)}%`)}
          </Text>
        )}
      </Row>
      {finishEstimate && (
        <>
          <DivergingBar value={differencePct} values={axisValues} />
          <Column gap="none">
            <Text variant="captionStrong">
              {t('progress.races.estimate', {time: formatFinishTime(finishEstimate.estimatedS)})}
            </Text>
            {prediction && (
              <Text variant="caption" color="textMuted">
                {t('prediction.summary', {time: formatDuration(prediction.predictedS)})}
              </Text>
            )}
          </Column>
        </>
      )}
    </Touchable>
  );
}

/** Each finish against the times that the app gave before it, newest first. */
export function RaceProgressSection() {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const {finishes, totalCount} = useFinishHistory(isExpanded ? Infinity : COLLAPSED_RACE_COUNT);
  const axisPct = Math.max(MIN_AXIS_PCT, ...finishes.map(finish => Math.abs(finish.differencePct)));
  const showAll = {label: t('progress.races.showAll'), onPress: () => setIsExpanded(true)};
  return (
    <Section title={t('progress.races.title')} action={finishes.length < totalCount && showAll}>
      {totalCount > 0 ? (
        <ListGroup>
          {finishes.map(finish => (
            <RaceProgressRow
              key={finish.race.id}
              finish={finish}
              axisValues={[-axisPct, axisPct]}
            />
          ))}
        </ListGroup>
      ) : (
        <EmptySectionCard icon={Timer} message={t('progress.races.empty')} />
      )}
    </Section>
  );
}
