import {Card, Column, Text} from '../../components/index.js';
import {RaceBadges} from '../../components/races/RaceBadges.jsx';
import {describeRaceTotals} from '../../i18n/describeRace.js';
import {formatDate} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {ThemeContext, defineStyles, inverseTheme, useTheme} from '../../theme/index.js';

function DateTile({date, isProminent}) {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Column gap="none" style={[styles.dateTile, isProminent && styles.prominentTile]}>
      <ThemeContext value={isProminent ? inverseTheme : theme}>
        <Text variant="label" color={isProminent ? 'accent' : 'textMuted'}>
          {formatDate(date, 'month')}
        </Text>
        <Text variant="heading">{formatDate(date, 'day')}</Text>
        <Text variant="small" color="textMuted">
          {date.slice(0, 4)}
        </Text>
      </ThemeContext>
    </Column>
  );
}

export function RaceRow({entry, isTarget, ...props}) {
  const styles = useStyles();
  const formatters = useUnitFormatters();
  const {race} = entry;
  return (
    <Card testID="race-row" style={styles.card} {...props}>
      <DateTile date={race.date} isProminent={isTarget} />
      <Column flex={1} gap="sm">
        <Column gap="none">
          <Text variant="subheading" numberOfLines={3}>
            {race.name}
          </Text>
          <Text color="textMuted">{describeRaceTotals(race, formatters)}</Text>
        </Column>
        <RaceBadges entry={entry} />
      </Column>
    </Card>
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  card: {flexDirection: 'row', alignItems: 'center', padding: spacing.md},
  dateTile: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    minWidth: 60,
    padding: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
  prominentTile: {backgroundColor: colors.surfaceInverse},
}));
