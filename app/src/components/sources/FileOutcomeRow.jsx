import {useNavigation} from '@react-navigation/native';
import {getLocalDate} from '@ridgepace/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSessionState} from '../../data/contexts.js';
import {describeError} from '../../i18n/describeError.js';
import {formatDate, formatDuration, joinDetails} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {Chip, Divider, ListRow, Row} from '../index.js';

const SKIPPED_STYLE = {order: 4, icon: CircleMinus, color: 'text', countName: 'skippedCount'};
const IMPORTED_STYLE = {order: 5, icon: CircleCheck, color: 'accent', countName: 'importedCount'};

// Rows are listed by `order`, so that files that need attention are never collapsed away.
export const OUTCOME_STYLES = {
  cancelled: {order: 0, icon: CirclePause, color: 'warning'},
  summary: {order: 1, icon: CircleCheck, color: 'accent'},
  question: {order: 2, icon: CircleQuestionMark, color: 'warning'},
  failed: {order: 3, icon: CircleX, color: 'danger', countName: 'failedCount'},
  otherSport: SKIPPED_STYLE,
  notActivity: SKIPPED_STYLE,
  unreadable: SKIPPED_STYLE,
  plannedRoute: SKIPPED_STYLE,
  deleted: SKIPPED_STYLE,
  imported: IMPORTED_STYLE,
  completed: IMPORTED_STYLE,
  duplicate: {...SKIPPED_STYLE, order: 6},
};
const SUMMARY_STATUSES = ['imported', 'completed', 'duplicate', 'deleted', 'otherSport'];
const ANSWERS_STYLE = {marginTop: 8};

const formatStartDate = startAt => startAt && formatDate(getLocalDate(startAt), 'medium');

function useOutcomeText({status, startAt, isTruncated, error, question, counts}) {
  const {t} = useTranslation();
  const {formatDistance} = useUnitFormatters();
  if (error) return describeError(error);
  if (question) {
    const {distanceM, movingTimeS} = question.details;
    return t(`sources.files.questions.${question.type}`, {
      distance: formatDistance(distanceM),
      time: formatDuration(movingTimeS),
    });
  }
  const outcomeName = status === 'imported' && isTruncated ? 'truncated' : status;
  if (!counts) return t(`sources.files.outcomes.${outcomeName}`, {date: formatStartDate(startAt)});
  return joinDetails(
    SUMMARY_STATUSES.filter(name => name === 'imported' || counts[name]).map(name =>
      t(`sources.files.summary.${name}`, {count: counts[name] ?? 0}),
    ),
  );
}

export const FileOutcomeRow = memo(function FileOutcomeRow({outcome, onAnswer}) {
  const {status, fileName, activityId, question} = outcome;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canOpen = !useSessionState().needsOnboarding && Boolean(activityId);
  const {icon, color} = OUTCOME_STYLES[status];
  return (
    <>
      <Divider />
      <ListRow
        testID="file-outcome"
        icon={icon}
        color={color}
        title={fileName}
        subtitle={useOutcomeText(outcome)}
        onPress={canOpen ? () => navigation.navigate('ActivityDetail', {activityId}) : undefined}
      >
        {question && (
          <Row isWrapping gap="sm" style={ANSWERS_STYLE}>
            {question.answers.map(answer => (
              <Chip
                key={answer}
                role="button"
                label={
                  question.type === 'date'
                    ? formatStartDate(answer)
                    : t(`sources.files.answers.${answer}`)
                }
                onPress={() => onAnswer(outcome, answer)}
              />
            ))}
          </Row>
        )}
      </ListRow>
    </>
  );
});
