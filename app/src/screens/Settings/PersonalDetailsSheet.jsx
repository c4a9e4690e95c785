import {useTranslation} from 'react-i18next';
import {
  PersonalDetailsFields,
  usePersonalDetailsForm,
} from '../../components/account/PersonalDetailsFields.jsx';
import {EditorSheet} from '../../components/index.js';
import {useUpdateProfile} from '../../data/profile/useProfile.js';

export function PersonalDetailsSheet({onClose}) {
  const {t} = useTranslation();
  const updateProfile = useUpdateProfile();
  const form = usePersonalDetailsForm();
  return (
    <EditorSheet
      form={form}
      title={t('account.details.title')}
      onSave={updateProfile}
      onClose={onClose}
    >
      <PersonalDetailsFields control={form.control} />
    </EditorSheet>
  );
}
