import {View} from 'react-native';
import {Card, Icon, Row, Text} from '../../components/index.js';
import {defineStyles} from '../../theme/index.js';

/** Replaces a section's content until there is data. `children` holds an action. */
export function EmptySectionCard({icon, message, children}) {
  const styles = useStyles();
  return (
    <Card>
      <Row>
        <View style={styles.iconCircle}>
          <Icon icon={icon} color="accent" />
        </View>
        <Text color="textMuted">{message}</Text>
      </Row>
      {children}
    </Card>
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  iconCircle: {padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.accentTint},
}));
