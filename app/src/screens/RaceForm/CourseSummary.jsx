import {View} from 'react-native';
import {RouteOutline} from '../../components/charts/RouteOutline.jsx';
import {Column, Row, Text} from '../../components/index.js';
import {describeRaceTotals} from '../../i18n/describeRace.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {ThemeContext, defineStyles, inverseTheme} from '../../theme/index.js';

export function CourseSummary({course, title, trailing, testID}) {
  const styles = useStyles();
  const formatters = useUnitFormatters();
  return (
    <Row testID={testID}>
      <View aria-hidden style={styles.thumbnail}>
        <ThemeContext value={inverseTheme}>
          <RouteOutline line={course} height={88} padding={12} />
        </ThemeContext>
      </View>
      <Column flex={1} gap="xs">
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        <Text color="textMuted">{describeRaceTotals(course, formatters)}</Text>
      </Column>
      {trailing}
    </Row>
  );
}

const useStyles = defineStyles(({colors, radii}) => ({
  thumbnail: {width: 88, borderRadius: radii.sm, backgroundColor: colors.surfaceInverse},
}));
