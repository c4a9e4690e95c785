import {useTranslation} from 'react-i18next';
import {ProfilePin} from '../../components/charts/ProfilePin.jsx';
import {Column, ListGroup, Row, Section, Text} from '../../components/index.js';
import {formatNumber} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {defineStyles} from '../../theme/index.js';

export function MainClimbs({climbs}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDistance, formatElevation} = useUnitFormatters();
  return (
    <Section title={t('races.detail.climbs')}>
      <ListGroup>
        {climbs.map((climb, index) => (
          <Row key={climb.fromM} accessible testID="climb-row" style={styles.row}>
            <ProfilePin label={index + 1} />
            <Column flex={1} gap="none">
              <Row isWrapping gap="none" justify="space-between" style={styles.figures}>
                <Text variant="subheading">
                  {t('races.detail.climbGain', {gain: formatElevation(climb.gainM)})}
                </Text>
                <Text variant="bodyStrong">
                  {t('races.detail.climbLength', {
                    distance: formatDistance(climb.toM - climb.fromM),
                    grade: formatNumber(climb.gradePct),
                  })}
                </Text>
              </Row>
              <Text variant="caption" color="textMuted">
                {t('races.detail.climbPosition', {
                  start: formatDistance(climb.fromM),
                  elevation: formatElevation(climb.topElevationM),
                })}
              </Text>
            </Column>
          </Row>
        ))}
      </ListGroup>
    </Section>
  );
}

const useStyles = defineStyles(({spacing}) => ({
  row: {paddingVertical: spacing.md},
  figures: {columnGap: spacing.lg},
}));
