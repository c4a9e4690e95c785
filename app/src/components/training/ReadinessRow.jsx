import {useNavigation} from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRaceReadiness} from '../../data/training/useRaceReadiness.js';
import {describeLargestGap} from '../../i18n/describeReadiness.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {Button, ListGroup, ListRow, Sheet} from '../index.js';
import {ReadinessFigures} from './ReadinessFigures.jsx';

/** The largest gap to the finishers of races like `race`, which opens the whole comparison. */
export function ReadinessRow({race}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatters = useUnitFormatters();
  const readiness = useRaceReadiness(race);
  const [isOpen, setIsOpen] = useState(false);
  if (!readiness.comparison) return null;

  function openTraining() {
    setIsOpen(false);
    navigation.popTo('Tabs', {screen: 'Training'});
  }

  return (
    <>
      <ListGroup>
        <ListRow
          testID="readiness"
          icon={Gauge}
          title={t('training.readiness.title')}
          subtitle={describeLargestGap(readiness, formatters)}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <Sheet
          title={t('training.readiness.title')}
          footer={
            <Button
              variant="secondary"
              label={t('training.readiness.openTraining')}
              onPress={openTraining}
            />
          }
          onClose={() => setIsOpen(false)}
        >
          <ReadinessFigures readiness={readiness} />
        </Sheet>
      )}
    </>
  );
}
