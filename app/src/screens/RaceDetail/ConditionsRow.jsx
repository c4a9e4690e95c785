import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, Text} from '../../components/index.js';
import {useConditions} from '../../data/prediction/useConditions.js';
import {useRaceTimes} from '../../data/prediction/useRaceTimes.js';
import {describeConditions, describeConditionsEffect} from '../../i18n/describeConditions.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {ConditionsSheet} from './ConditionsSheet.jsx';

export function ConditionsRow({race: storedRace}) {
  const {t} = useTranslation();
  const formatters = useUnitFormatters();
  const {race} = useConditions(storedRace);
  const {finishEstimate} = useRaceTimes(storedRace);
  const [isEditing, setIsEditing] = useState(false);
  const effect = finishEstimate && describeConditionsEffect(race, finishEstimate);
  return (
    <>
      <ListRow
        testID="conditions"
        icon={ThermometerSun}
        title={t('prediction.conditions.title')}
        subtitle={
          describeConditions(race, formatters) ||
          t('prediction.conditions.teaser', {context: race.type})
        }
        onPress={() => setIsEditing(true)}
      >
        {effect && <Text variant="captionStrong">{effect}</Text>}
      </ListRow>
      {isEditing && <ConditionsSheet race={storedRace} onClose={() => setIsEditing(false)} />}
    </>
  );
}
