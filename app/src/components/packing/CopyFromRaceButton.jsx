import Copy from 'lucide-react-native/icons/copy';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCopySources} from '../../data/packing/usePacking.js';
import {formatDate, joinDetails} from '../../i18n/formatters.js';
import {Button, ListGroup, ListRow, Sheet, Text, useAction} from '../index.js';

/** Offers the other races that have records of `type`, if there are any. `onCopy` receives a race id. */
export function CopyFromRaceButton({raceId, type, message, describeCount, onCopy}) {
  const {t} = useTranslation();
  const sources = useCopySources(raceId, type);
  const [isOpen, setIsOpen] = useState(false);
  const [copyFrom] = useAction(async race => {
    await onCopy(race.id);
    setIsOpen(false);
  });
  if (sources.length === 0) return null;
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon={Copy}
        label={t('kit.copy.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('kit.copy.action')} onClose={() => setIsOpen(false)}>
          <Text color="textMuted">{message}</Text>
          <ListGroup>
            {sources.map(({race, itemCount}) => (
              <ListRow
                key={race.id}
                title={race.name}
                subtitle={joinDetails([formatDate(race.date, 'medium'), describeCount(itemCount)])}
                onPress={() => copyFrom(race)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
