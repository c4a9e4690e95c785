import {isSameValue} from '@ridgepace/shared';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Notice, formatDurationInput} from '../../components/index.js';
import {formatDuration, joinDetails} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {getReachedValues} from './resultForm.js';

/** Asks the `offer`'s question, and gives an untouched time the offer's value for the chosen `outcome`. */
export function OfferNotice({race, offer, outcome, getValues, setValue}) {
  const {t} = useTranslation();
  const {units, formatDistance} = useUnitFormatters();
  const {finishS, reached, question} = offer;
  useEffect(() => {
    const times = [finishS, reached.elapsedS].map(timeS => formatDurationInput(timeS));
    const [time, otherTime] = outcome === 'dnf' ? times.reverse() : times;
    if (isSameValue(getValues('time'), otherTime)) setValue('time', time);
  }, [outcome, finishS, reached.elapsedS, getValues, setValue]);
  if (!question || (outcome === 'dnf') !== (offer.outcome === 'abandoned')) return null;

  const offered = outcome === 'dnf' ? reached : {...reached, elapsedS: finishS};
  const choices = question.alternative ? [offered, question.alternative] : [];
  function selectChoice(choice) {
    const {time, distance} = getReachedValues(choice, race, units);
    setValue('time', time);
    if (outcome === 'dnf') setValue('distance', distance);
  }

  return (
    <Notice
      testID="result-question"
      tone="warning"
      title={t(`live.questions.${question.code}.title`)}
      message={t(`live.questions.${question.code}.message`, {
        distance: formatDistance(reached.distanceM),
      })}
    >
      {choices.map((choice, index) => (
        <Button
          key={index}
          variant="link"
          label={t('live.useResult', {
            result: joinDetails([
              outcome === 'dnf' && formatDistance(choice.distanceM),
              formatDuration(choice.elapsedS),
            ]),
          })}
          onPress={() => selectChoice(choice)}
        />
      ))}
    </Notice>
  );
}
