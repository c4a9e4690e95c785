import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Printer from 'lucide-react-native/icons/printer';
import Target from 'lucide-react-native/icons/target';
import Watch from 'lucide-react-native/icons/watch';
import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';
import {Icon, Row, Text, Touchable, useAction} from '../../components/index.js';
import {useServices} from '../../data/contexts.js';
import {defineStyles} from '../../theme/index.js';
import {buildCrewSheetFile} from '../../exports/crewSheet/crewSheetFile.js';
import {buildWatchFile} from '../../exports/watchFile.js';

const MIN_SINGLE_ROW_WIDTH = 310;

function ToolbarButton({icon, label, ...props}) {
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const hasTwoColumns = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, hasTwoColumns && styles.halfWidth]}
      {...props}
    >
      <View style={styles.circle}>
        <Icon icon={icon} color="accent" size={24} />
      </View>
      <Text variant="small" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** `view` is `{planning, plan, labels, formatters}`. */
export function PlanToolbar({view, onEditGoal}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clock, shareSheet} = useServices();
  const {race, course} = view.planning;
  const [shareFile, isSharing] = useAction(buildFile =>
    shareSheet.shareFile(buildFile({...view, nowMs: clock.getNowMs()})),
  );
  return (
    <Row isWrapping gap="xs" align="flex-start">
      <ToolbarButton
        icon={MapPin}
        label={t('racePlan.checkpoints.title')}
        onPress={() => navigation.navigate('Checkpoints', {raceId: race.id})}
      />
      <ToolbarButton icon={Target} label={t('racePlan.goal.title')} onPress={onEditGoal} />
      <ToolbarButton
        icon={Printer}
        label={t('racePlan.crewSheet.action')}
        isDisabled={isSharing}
        onPress={() => shareFile(buildCrewSheetFile)}
      />
      {course && (
        <ToolbarButton
          icon={Watch}
          label={t('racePlan.watch.action')}
          isDisabled={isSharing}
          onPress={() => shareFile(buildWatchFile)}
        />
      )}
    </Row>
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  button: {flexGrow: 1, minWidth: 66, alignItems: 'center', gap: spacing.xs},
  halfWidth: {flexBasis: '45%', paddingVertical: spacing.xs},
  circle: {padding: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.accentTint},
}));
