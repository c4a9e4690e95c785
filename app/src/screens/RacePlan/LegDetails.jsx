import CloudSun from 'lucide-react-native/icons/cloud-sun';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Soup from 'lucide-react-native/icons/soup';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Utensils from 'lucide-react-native/icons/utensils';
import {useTranslation} from 'react-i18next';
import {Column, IconLabel, Row, Text} from '../../components/index.js';
import {isOnlyLeg} from '../../i18n/racePlan/planLabels.js';
import {summarizeServings, summarizeSupplies} from '../../i18n/racePlan/supplyLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {defineStyles} from '../../theme/index.js';

export function LegDetails({leg, labels}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatters = useUnitFormatters();
  const supplies = summarizeSupplies(leg.supplies, formatters);
  const reserve = summarizeSupplies({...leg.reserve, saltG: 0}, formatters);
  const waterCarry = labels.describeWaterCarry(leg);
  return (
    <Column accessible gap="xs" testID={`leg-${leg.number}`} style={styles.leg}>
      {!isOnlyLeg(leg) && (
        <Row isWrapping gap="none" justify="space-between" style={styles.headline}>
          <Text variant="bodyStrong">{labels.describeLength(leg)}</Text>
          <Text variant="caption" color="textMuted">
            {labels.describeHills(leg)}
          </Text>
        </Row>
      )}
      {leg.meal.length > 0 && (
        <IconLabel
          icon={Soup}
          variant="body"
          label={t('food.meals.beforeLeaving', {servings: summarizeServings(leg.meal)})}
        />
      )}
      {supplies ? (
        <IconLabel
          icon={Utensils}
          variant="body"
          label={supplies}
          hint={reserve && t('racePlan.leg.reserve', {reserve})}
        />
      ) : null}
      {leg.weather && <IconLabel icon={CloudSun} label={labels.describeWeather(leg.weather)} />}
      {leg.hasHeat && (
        <IconLabel icon={ThermometerSun} color="warning" label={t('racePlan.leg.heat')} />
      )}
      {waterCarry && <IconLabel icon={DropletOff} color="warning" label={waterCarry} />}
      {leg.headlamp && (
        <IconLabel icon={Flashlight} color="info" label={t(`racePlan.headlamp.${leg.headlamp}`)} />
      )}
    </Column>
  );
}

const useStyles = defineStyles(({spacing}) => ({
  leg: {paddingVertical: spacing.lg, paddingHorizontal: spacing.xs},
  headline: {columnGap: spacing.sm, marginBottom: 2},
}));
