import Activity from 'lucide-react-native/icons/activity';
import FileUp from 'lucide-react-native/icons/file-up';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {defineStyles, useTheme} from '../../theme/index.js';
import {Column, Icon, Row, Text} from '../index.js';

const SOURCE_ICONS = {
  strava: {icon: Activity, color: 'onStrava', background: 'strava'},
  health: {icon: Heart, color: 'danger', background: 'dangerTint'},
  healthConnect: {icon: HeartPulse, color: 'danger', background: 'dangerTint'},
  files: {icon: FileUp, color: 'accent', background: 'accentTint'},
  result: {icon: Timer, color: 'warning', background: 'warningTint'},
};

/** `name` is a key of SOURCE_ICONS. */
export function SourceHeader({name, caption, isBusy}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const {icon, color, background} = SOURCE_ICONS[name];
  return (
    <Row>
      <View style={[styles.iconTile, {backgroundColor: colors[background]}]}>
        <Icon icon={icon} color={color} size={22} />
      </View>
      <Column flex={1} gap="none">
        <Text variant="subheading">{t(`sources.${name}.name`)}</Text>
        <Text accessibilityLiveRegion="polite" variant="caption" color="textMuted">
          {caption}
        </Text>
      </Column>
      {isBusy && (
        <ActivityIndicator accessibilityLabel={t('sources.importing')} color={colors.accent} />
      )}
    </Row>
  );
}

const useStyles = defineStyles(({radii}) => ({
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    borderRadius: radii.md,
  },
}));
