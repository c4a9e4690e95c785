import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Mountain from 'lucide-react-native/icons/mountain';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Route from 'lucide-react-native/icons/route';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Column, Icon, Text} from '../../components/index.js';
import {useTheme} from '../../theme/index.js';

const METRIC_ICONS = {
  finishCount: Flag,
  mountainFinishCount: MountainSnow,
  raceDistance: Trophy,
  monthDistance: Footprints,
  monthGain: Mountain,
  singleDistance: Route,
  singleGain: TrendingUp,
  weekStreak: Flame,
  planSessionCount: CalendarCheck,
  mentalEntryCount: NotebookPen,
};
const SIZE = 80;
const OUTER_HEXAGON = 'M40 5 70.3 22.5V57.5L40 75 9.7 57.5V22.5Z';
const INNER_HEXAGON = 'M40 6.5 69 23.2V56.8L40 73.5 11 56.8V23.2Z';

/** A hexagon with the goal's icon and target. It is grey while the goal is locked. */
export function GoalMedal({metric, text, isUnlocked}) {
  const {colors} = useTheme();
  const fill = isUnlocked ? colors.accent : colors.surfaceMuted;
  const contentColor = isUnlocked ? 'onAccent' : 'textMuted';
  return (
    <View aria-hidden style={{width: SIZE, height: SIZE}}>
      <Svg width={SIZE} height={SIZE}>
        <Path d={OUTER_HEXAGON} fill={fill} stroke={fill} strokeWidth={8} strokeLinejoin="round" />
        <Path
          d={INNER_HEXAGON}
          fill="none"
          stroke={colors[contentColor]}
          strokeOpacity={isUnlocked ? 0.5 : 0.2}
          strokeLinejoin="round"
        />
      </Svg>
      <Column gap="none" align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Icon icon={METRIC_ICONS[metric]} color={contentColor} size={20} />
        <Text
          variant={text.length > 3 ? 'bodyStrong' : 'subheading'}
          color={contentColor}
          allowFontScaling={false}
        >
          {text}
        </Text>
      </Column>
    </View>
  );
}
