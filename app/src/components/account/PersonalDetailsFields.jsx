import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {SEXES, recordTypes} from '@ridgepace/shared';
import {useProfile} from '../../data/profile/useProfile.js';
import {useToday} from '../../data/useClock.js';
import {FormChoiceField, FormTextField, createNumberSchema, useRecordForm} from '../index.js';

const AGE_LIMITS = {minimum: 5, maximum: 110};

export function usePersonalDetailsForm() {
  const profile = useProfile();
  const currentYear = Number(useToday().slice(0, 4));
  const schema = z.object({
    birthYear: createNumberSchema({
      minimum: currentYear - AGE_LIMITS.maximum,
      maximum: currentYear - AGE_LIMITS.minimum,
      isWhole: true,
      isOptional: true,
    }),
    sex: recordTypes.profile.schema.shape.sex,
  });
  return useRecordForm({
    type: 'profile',
    record: profile,
    buildValues: () => ({birthYear: String(profile.birthYear ?? ''), sex: profile.sex}),
    createSchema: () => schema,
  });
}

export function PersonalDetailsFields({control}) {
  const {t} = useTranslation();
  const sexOptions = [...SEXES, null].map(value => ({
    value,
    label: t(`account.details.sexes.${value ?? 'unspecified'}`),
  }));
  return (
    <>
      <FormTextField
        control={control}
        name="birthYear"
        label={t('account.details.birthYear')}
        placeholder={t('account.details.birthYearPlaceholder')}
        inputMode="numeric"
      />
      <FormChoiceField
        control={control}
        name="sex"
        label={t('account.details.sex')}
        options={sexOptions}
      />
    </>
  );
}
