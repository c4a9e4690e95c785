import History from 'lucide-react-native/icons/history';
import {useTranslation} from 'react-i18next';
import {Column, IconLabel} from '../../components/index.js';
import {formatDate} from '../../i18n/formatters.js';
import {defineStyles} from '../../theme/index.js';

/** What the runner noted about a leg after earlier races on the course. */
export function EarlierNotes({notes}) {
  const {t} = useTranslation();
  const styles = useStyles();
  if (!notes?.length) return null;
  return (
    <Column accessible gap="sm" testID="earlier-notes" style={styles.notes}>
      {notes.map(({id, text, race, stationName}) => (
        <IconLabel
          key={id}
          icon={History}
          variant="body"
          label={text}
          hint={t('analysis.notes.earlier', {
            context: stationName ? 'located' : undefined,
            name: stationName,
            date: formatDate(race.date, 'medium'),
          })}
        />
      ))}
    </Column>
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  notes: {
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.accentTint,
  },
}));
