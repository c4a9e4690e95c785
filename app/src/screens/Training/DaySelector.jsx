import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Row, Text, Touchable} from '../../components/index.js';
import {KIND_COLORS} from '../../components/training/planColors.js';
import {formatDate} from '../../i18n/formatters.js';
import {defineStyles, useTheme} from '../../theme/index.js';

export function DaySelector({days, today, selectedDate, onSelectDate}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();

  function renderDay({date, planSessions, races}) {
    const isSelected = date === selectedDate;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={t('training.calendar.day', {
          date: formatDate(date, 'weekdayDayMonth'),
          count: planSessions.length,
        })}
        style={styles.day}
        onPress={() => onSelectDate(date)}
      >
        <Text variant="small" color="textMuted" maxFontSizeMultiplier={1.2}>
          {formatDate(date, 'weekday')}
        </Text>
        <View
          style={[styles.circle, date === today && styles.today, isSelected && styles.selected]}
        >
          <Text
            variant="bodyStrong"
            color={isSelected ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={1.2}
          >
            {formatDate(date, 'day')}
          </Text>
        </View>
        <View style={styles.dots}>
          {races.length > 0 && <Icon icon={Flag} color="accent" size={12} />}
          {planSessions.slice(0, 3).map(({id, kind, isSkipped}) => (
            <View
              key={id}
              style={[
                styles.dot,
                {backgroundColor: colors[isSkipped ? 'controlBorder' : KIND_COLORS[kind]]},
              ]}
            />
          ))}
        </View>
      </Touchable>
    );
  }

  return (
    <Row role="radiogroup" aria-label={t('training.calendar.days')} gap="none" style={styles.strip}>
      {days.map(renderDay)}
    </Row>
  );
}

const useStyles = defineStyles(({colors, radii, spacing, minTouchSize}) => ({
  strip: {alignSelf: 'center', width: '106%', minWidth: 7 * minTouchSize},
  day: {flex: 1, alignItems: 'center', gap: spacing.xs},
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: {borderWidth: 1.5, borderColor: colors.accent},
  selected: {backgroundColor: colors.accent},
  dots: {flexDirection: 'row', alignItems: 'center', gap: 3, height: 12},
  dot: {width: 6, height: 6, borderRadius: radii.pill},
}));
