import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createFigureFormatter, describeLargestGap} from '../../i18n/describeReadiness.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {defineStyles} from '../../theme/index.js';
import {Badge, Column, Divider, Row, Text} from '../index.js';

// Leaves room to the right of the largest value.
const SCALE_MARGIN = 1.08;

function getRating({value, isShort, upperQuartile}) {
  if (isShort) return 'below';
  return value > upperQuartile ? 'above' : 'within';
}

/** Done and planned as one bar, over the middle half of the finishers with a mark at their median. */
function FigureBar({figure: {done, planned, minimum, median, upperQuartile}}) {
  const styles = useStyles();
  const scale = SCALE_MARGIN * Math.max(done, planned, upperQuartile);
  const getPercent = value => `${(100 * value) / scale}%`;
  return (
    <View aria-hidden style={styles.plot}>
      <View style={[styles.bar, styles.track]} />
      <View style={[styles.bar, styles.planned, {width: getPercent(planned ?? 0)}]} />
      <View style={[styles.bar, {width: getPercent(done)}]} />
      <View
        style={[
          styles.range,
          {left: getPercent(minimum), width: getPercent(upperQuartile - minimum)},
        ]}
      />
      <View style={[styles.median, {left: getPercent(median)}]} />
    </View>
  );
}

function FigureRow({figure}) {
  const {t} = useTranslation();
  const {formatValue, formatFigure} = createFigureFormatter(figure.name, useUnitFormatters());
  const rating = getRating(figure);
  const [done, planned] = [figure.done, figure.planned ?? figure.done].map(formatFigure);
  return (
    <Column accessible gap="xs" testID={`readiness-${figure.name}`}>
      <Row isWrapping gap="xs" justify="space-between">
        <Text variant="bodyStrong">{t(`training.readiness.figures.${figure.name}`)}</Text>
        <Badge
          tone={rating === 'below' ? 'warning' : 'accent'}
          label={t(`training.readiness.ratings.${rating}`, {
            context: figure.planned === null ? undefined : 'planned',
          })}
        />
      </Row>
      <Row isWrapping gap="sm" align="baseline">
        <Text variant="heading">{done}</Text>
        <Text color="textMuted">
          {t(`training.readiness.${planned === done ? 'done' : 'doneAndPlanned'}`, {planned})}
        </Text>
      </Row>
      <FigureBar figure={figure} />
      <Text variant="caption" color="textMuted">
        {t('training.readiness.finishers', {
          median: formatFigure(figure.median),
          from: formatValue(figure.minimum),
          to: formatFigure(figure.upperQuartile),
        })}
      </Text>
    </Column>
  );
}

/** The content of a card or sheet, for a `readiness` that has a `comparison`. `children` follow its sentence. */
export function ReadinessFigures({readiness, children}) {
  const {t} = useTranslation();
  const {figures, groupCode} = readiness.comparison;
  return (
    <Column gap="lg">
      <Column gap="none" align="flex-start">
        <Text variant="subheading">{describeLargestGap(readiness, useUnitFormatters())}</Text>
        {children}
      </Column>
      {figures.map(figure => (
        <Column key={figure.name} gap="lg">
          <Divider />
          <FigureRow figure={figure} />
        </Column>
      ))}
      <Text variant="caption" color="textMuted">
        {t('training.readiness.method', {races: t(`training.readiness.groups.${groupCode}`)})}
      </Text>
    </Column>
  );
}

const useStyles = defineStyles(({colors, radii}) => {
  const mark = {position: 'absolute', borderRadius: radii.pill};
  return {
    plot: {height: 24},
    bar: {...mark, top: 3, height: 10, backgroundColor: colors.accent},
    track: {width: '100%', backgroundColor: colors.surfaceMuted},
    planned: {opacity: 0.35},
    range: {...mark, top: 17, height: 4, backgroundColor: colors.controlBorder},
    median: {...mark, width: 3, height: 21, marginLeft: -1.5, backgroundColor: colors.text},
  };
});
