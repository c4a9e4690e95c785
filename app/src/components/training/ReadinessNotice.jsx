import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {Button, ListGroup, ListRow, Notice, Sheet, Text} from '../index.js';

const MIN_SUGGESTED_RACE_M = 3000;

/** Warns when safe growth does not reach the race, and lists the runner's options. */
export function ReadinessNotice({readiness}) {
  const {t} = useTranslation();
  const {formatDistance} = useUnitFormatters();
  const [isOpen, setIsOpen] = useState(false);
  if (!readiness || readiness.isReady) return null;

  const describeShortfall = (key, peakM, requiredM) =>
    t(`training.readiness.${key}`, {
      peak: formatDistance(peakM),
      required: formatDistance(requiredM),
    });
  const shortfalls = [
    readiness.isLongRunShort &&
      describeShortfall('longRun', readiness.peakLongRunM, readiness.requiredLongRunM),
    readiness.isWeekShort &&
      describeShortfall('week', readiness.peakWeekM, readiness.requiredWeekM),
  ].filter(Boolean);
  const options = [
    'later',
    readiness.supportedDistanceM >= MIN_SUGGESTED_RACE_M && 'shorter',
    'inputs',
    'walk',
  ].filter(Boolean);

  return (
    <>
      <Notice tone="warning" title={t('training.readiness.title')} message={shortfalls[0]}>
        <Button
          variant="link"
          label={t('training.readiness.showOptions')}
          onPress={() => setIsOpen(true)}
        />
      </Notice>
      {isOpen && (
        <Sheet title={t('training.readiness.optionsTitle')} onClose={() => setIsOpen(false)}>
          <Text>{[...shortfalls, t('training.readiness.explanation')].join(' ')}</Text>
          <ListGroup>
            {options.map(option => (
              <ListRow
                key={option}
                title={t(`training.readiness.options.${option}.title`)}
                subtitle={t(`training.readiness.options.${option}.message`, {
                  distance: formatDistance(readiness.supportedDistanceM, 0),
                })}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
