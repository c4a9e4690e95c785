import {useNavigation} from '@react-navigation/native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MapPin from 'lucide-react-native/icons/map-pin';
import Printer from 'lucide-react-native/icons/printer';
import Table from 'lucide-react-native/icons/table';
import Target from 'lucide-react-native/icons/target';
import Watch from 'lucide-react-native/icons/watch';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';
import {Icon, Row, Text, Touchable} from '../../components/index.js';
import {defineStyles} from '../../theme/index.js';
import {buildCrewSheetFile} from '../../exports/crewSheet/crewSheetFile.js';
import {ExportSheet, usePlanSharing} from './ExportSheet.jsx';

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
  const {race, course} = view.planning;
  const [shareFile, isSharing] = usePlanSharing(view);
  const [isExporting, setIsExporting] = useState(false);
  const hasCheckpoints = view.plan.legs.length > 1;
  const hasCrewSheet = hasCheckpoints || race.type !== 'road';
  return (
    <Row isWrapping gap="xs" align="flex-start">
      <ToolbarButton icon={Target} label={t('racePlan.goal.title')} onPress={onEditGoal} />
      {!hasCrewSheet && (
        <ToolbarButton
          icon={ListOrdered}
          label={t('prediction.splits.title')}
          onPress={() => navigation.navigate('Splits', {raceId: race.id})}
        />
      )}
      <ToolbarButton
        icon={MapPin}
        label={t('racePlan.checkpoints.title')}
        onPress={() => navigation.navigate('Checkpoints', {raceId: race.id})}
      />
      {hasCrewSheet && (
        <ToolbarButton
          icon={Printer}
          label={t('planExports.crewSheet.action')}
          isDisabled={isSharing}
          onPress={() => shareFile(buildCrewSheetFile)}
        />
      )}
      {(course || hasCheckpoints) && (
        <ToolbarButton
          icon={course ? Watch : Table}
          label={t('planExports.action')}
          onPress={() => setIsExporting(true)}
        />
      )}
      {isExporting && <ExportSheet view={view} onClose={() => setIsExporting(false)} />}
    </Row>
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  button: {flexGrow: 1, minWidth: 66, alignItems: 'center', gap: spacing.xs},
  halfWidth: {flexBasis: '45%', paddingVertical: spacing.xs},
  circle: {padding: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.accentTint},
}));
