import {useTranslation} from 'react-i18next';
import {
  PersonalDetailsFields,
  usePersonalDetailsForm,
} from '../../components/account/PersonalDetailsFields.jsx';
import {useUpdateProfile} from '../../data/profile/useProfile.js';
import {FormSheet} from './FormSheet.jsx';

export function PersonalDetailsSheet({onClose}) {
  const {t} = useTranslation();
  const updateProfile = useUpdateProfile();
  const form = usePersonalDetailsForm();
  return (
    <FormSheet
      form={form}
      title={t('account.details.title')}
      submitLabel={t('common.save')}
      onSubmit={details => updateProfile(details).then(onClose)}
      onClose={onClose}
      renderFields={() => <PersonalDetailsFields control={form.control} />}
    />
  );
}
