import {convertToMetric} from '@ridgepace/shared';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ChipGroup, formatQuantityInput} from '../index.js';

// A recorded course measures a few percent off its official distance.
const COURSE_TOLERANCE = 0.05;

export const DISTANCE_PRESETS = [
  {code: '5k', distanceM: 5000},
  {code: '10k', distanceM: 10_000},
  {code: 'halfMarathon', distanceM: 21_097.5},
  {code: 'marathon', distanceM: 42_195},
  {code: '50k', distanceM: 50_000},
  {code: '50mi', distanceM: convertToMetric(50, 'distance', 'mi')},
  {code: '100k', distanceM: 100_000},
  {code: '100mi', distanceM: convertToMetric(100, 'distance', 'mi')},
];

/** Every preset without a `course`, and with one only those that it may officially measure. */
const listDistancePresets = course =>
  DISTANCE_PRESETS.filter(
    ({distanceM}) => !course || Math.abs(course.distanceM / distanceM - 1) <= COURSE_TOLERANCE,
  );

/** Chips that fill in the `distanceM` field of `form`. */
export function DistancePresets({form: {control, course, setDistance}, units}) {
  const {t} = useTranslation();
  const distanceText = useWatch({control, name: 'distanceM'});
  const presets = listDistancePresets(course);
  if (presets.length === 0) return null;
  const selectedPreset = presets.find(
    ({distanceM}) => formatQuantityInput(distanceM, 'distance', units) === distanceText,
  );
  return (
    <ChipGroup
      label={t('races.form.presetsLabel')}
      options={presets.map(({code, distanceM}) => ({
        value: distanceM,
        label: t(`races.form.presets.${code}`),
      }))}
      value={selectedPreset?.distanceM}
      onChange={setDistance}
    />
  );
}
