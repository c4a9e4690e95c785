import {PIN_SIZE, buildProfileLayout} from '@ridgepace/shared';
import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatNumber} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {defineStyles, useTheme} from '../../theme/index.js';
import {Column} from '../Layout.jsx';
import {AXIS_MARGINS, AxisLabels} from './AxisLabels.jsx';
import {ChartScrubber} from './ChartScrubber.jsx';
import {GradeLegend} from './GradeLegend.jsx';
import {ProfileCanvas} from './ProfileCanvas.jsx';
import {ProfilePin} from './ProfilePin.jsx';
import {buildProfileReadout} from './profileReadout.js';
import {useMeasuredWidth} from './useMeasuredWidth.js';

const NO_ITEMS = [];
const CURSOR_SIZE = 16;

const ProfileLabels = memo(function ProfileLabels({layout}) {
  const styles = useStyles();
  return (
    <>
      <AxisLabels
        verticalTicks={layout.elevationTicks}
        formatVerticalTick={tick => formatNumber(tick.value)}
        distanceTicks={layout.distanceTicks}
      />
      {layout.pins.map(({label, pinX}, index) => (
        <ProfilePin key={index} label={label} style={[styles.pin, {left: pinX - PIN_SIZE / 2}]} />
      ))}
    </>
  );
});

function ProfileCursor({layout, distanceM, color, testID}) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  if (distanceM == null) return null;
  const {x, y} = layout.locateDistance(distanceM);
  return (
    <View
      testID={testID}
      style={[styles.cursor, {left: x - CURSOR_SIZE / 2, top: y - CURSOR_SIZE / 2}]}
    >
      <View style={[styles.cursorDot, {backgroundColor}]} />
      <View style={[styles.cursorLine, {backgroundColor}]} />
    </View>
  );
}

/**
 * The elevation of a race `profile`, coloured by grade; nothing when it has no course. Distances are
 * race distances. A marker `{distanceM, label}` is a dot, with a pin when `label` has one or two
 * characters. `bands`, each `{fromM, toM}`, are shaded. Memoise both, or every render redraws the canvas.
 */
export function ElevationProfile({
  profile,
  height = 160,
  markers = NO_ITEMS,
  bands = NO_ITEMS,
  positionM,
  isScrubbable,
  hasLegend,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatters = useUnitFormatters();
  const {units, formatDistance, formatElevation} = formatters;
  const [width, handleLayout] = useMeasuredWidth();
  const layout = useMemo(
    () =>
      profile?.hasCourse && width > 0
        ? buildProfileLayout({profile, markers, units, width, height})
        : null,
    [profile, markers, units, width, height],
  );
  if (!profile?.hasCourse) return null;

  const description = t('races.profile.description', {
    distance: formatDistance(profile.distanceM),
    lowest: formatElevation(profile.minElevationM),
    highest: formatElevation(profile.maxElevationM),
  });
  const renderPlot = cursorShare => (
    <View testID="profile-plot" style={[styles.plot, {height}]} onLayout={handleLayout}>
      {layout && (
        <>
          <ProfileCanvas layout={layout} bands={bands} />
          <ProfileLabels layout={layout} />
          <ProfileCursor
            layout={layout}
            distanceM={positionM}
            color="accent"
            testID="profile-position"
          />
          <ProfileCursor
            layout={layout}
            distanceM={cursorShare && cursorShare * profile.distanceM}
            color="text"
          />
        </>
      )}
    </View>
  );

  return (
    <Column testID="elevation-profile">
      {isScrubbable ? (
        <ChartScrubber
          testID="profile-readout"
          plotLeft={AXIS_MARGINS.marginLeft}
          getReadout={cursorShare => buildProfileReadout(profile, cursorShare, formatters)}
          plotWidth={width}
          description={description}
          renderPlot={renderPlot}
        />
      ) : (
        <View accessible role="img" aria-label={description}>
          {renderPlot(null)}
        </View>
      )}
      {hasLegend && <GradeLegend />}
    </Column>
  );
}

const useStyles = defineStyles(({colors, radii}) => ({
  plot: {...AXIS_MARGINS, pointerEvents: 'none'},
  pin: {position: 'absolute', top: 0},
  cursor: {position: 'absolute', bottom: 0, alignItems: 'center'},
  cursorDot: {
    width: CURSOR_SIZE,
    height: CURSOR_SIZE,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  cursorLine: {flex: 1, width: 2},
}));
