import {getPlanSessionStatus} from '@ridgepace/shared';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  describePlanSessionTargets,
  describeTotals,
  getWorkoutName,
} from '../../i18n/describePlanSession.js';
import {joinDetails} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {defineStyles, useTheme} from '../../theme/index.js';
import {Column, Icon, Text, Touchable} from '../index.js';
import {KIND_COLORS} from './planColors.js';

/** Without `color` the row is muted. */
export function AgendaRow({title, details, color, isDone, isHighlighted, icon, ...props}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Touchable style={[styles.row, isHighlighted && styles.highlighted]} {...props}>
      <View style={[styles.bar, {backgroundColor: colors[color ?? 'controlBorder']}]} />
      <Column flex={1} gap="none">
        <Text variant="bodyStrong" color={color ? 'text' : 'textMuted'}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(details)}
        </Text>
      </Column>
      <Icon
        icon={icon ?? (isDone ? Check : ChevronRight)}
        color={isDone || isHighlighted ? 'accent' : 'textMuted'}
      />
    </Touchable>
  );
}

/** A done session shows the figures of its `activity`, if this phone has it. `children` follow the row. */
export function PlanSessionRow({planSession, activity, today, onPress, children}) {
  const {t} = useTranslation();
  const formatters = useUnitFormatters();
  const status = getPlanSessionStatus(planSession, today);
  const isOpen = status === 'planned';
  return (
    <>
      <AgendaRow
        testID={`session-${planSession.date}-${planSession.kind}`}
        title={getWorkoutName(planSession)}
        details={[
          !isOpen && t(`training.statuses.${status}`),
          isOpen && planSession.isOwn && t('training.session.added'),
          isOpen && !planSession.isOwn && planSession.prescribed && t('training.session.edited'),
          activity
            ? describeTotals(activity, formatters)
            : describePlanSessionTargets(planSession, formatters),
        ]}
        color={isOpen ? KIND_COLORS[planSession.kind] : undefined}
        isDone={planSession.done}
        onPress={onPress}
      />
      {children}
    </>
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  highlighted: {backgroundColor: colors.accentTint},
  bar: {alignSelf: 'stretch', width: 5, borderRadius: radii.pill},
}));
