import {useTranslation} from 'react-i18next';
import {PREFERENCE_VALUES} from '@ridgepace/shared';
import {useProfile, useUpdateProfile} from '../../data/profile/useProfile.js';
import {Field, SegmentedControl, useErrorToast} from '../index.js';

/** Edits the profile's `name` ('theme' or 'units') and saves each choice at once. */
export function PreferenceField({name}) {
  const showErrorToast = useErrorToast();
  const {t} = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const label = t(`account.preferences.${name}.label`);
  const options = PREFERENCE_VALUES[name].map(value => ({
    value,
    label: t(`account.preferences.${name}.${value}`),
  }));
  return (
    <Field label={label}>
      <SegmentedControl
        label={label}
        options={options}
        value={profile[name]}
        onChange={value => updateProfile({[name]: value}).catch(showErrorToast)}
      />
    </Field>
  );
}
