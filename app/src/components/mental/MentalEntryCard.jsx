import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';
import {formatDate} from '../../i18n/formatters.js';
import {useTheme} from '../../theme/index.js';
import {Badge, Card, Column, Row, Text} from '../index.js';
import {RATINGS, RATING_SCALES} from './ratingScales.js';

const MIN_METER_WIDTH = 100;

function RatingMeter({scale, value}) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {colors, radii} = useTheme();
  return (
    <Column gap="xs" style={{flexGrow: 1, flexBasis: MIN_METER_WIDTH * fontScale}}>
      <Text variant="caption" color="textMuted">
        {t('mental.rating', {label: t(`mental.${scale.name}.label`), value})}
      </Text>
      <Row aria-hidden gap="xs">
        {RATINGS.map(rating => (
          <View
            key={rating}
            style={{
              flex: 1,
              height: 6,
              borderRadius: radii.pill,
              backgroundColor: colors[rating <= value ? scale.color : 'border'],
            }}
          />
        ))}
      </Row>
    </Column>
  );
}

export function MentalEntryCard({entry, hasRaceBadge = true, onPress}) {
  return (
    <Card testID="mental-entry" onPress={onPress}>
      <Row isWrapping gap="sm" justify="space-between">
        <Text variant="bodyStrong">{formatDate(entry.date)}</Text>
        {hasRaceBadge && entry.race && (
          <Badge icon={Flag} label={entry.race.name} numberOfLines={1} />
        )}
      </Row>
      <Row isWrapping>
        {RATING_SCALES.map(scale => (
          <RatingMeter key={scale.name} scale={scale} value={entry[scale.name]} />
        ))}
      </Row>
      {entry.note ? <Text>{entry.note}</Text> : null}
    </Card>
  );
}
