import {useTranslation} from 'react-i18next';
import {EmailConfirmationNotice} from '../../components/account/EmailConfirmationNotice.jsx';
import {
  PersonalDetailsFields,
  usePersonalDetailsForm,
} from '../../components/account/PersonalDetailsFields.jsx';
import {PreferenceField} from '../../components/account/PreferenceField.jsx';
import {RecordTransferNotice} from '../../components/account/RecordTransferNotice.jsx';
import {Button, Column, useAction} from '../../components/index.js';
import {useUpdateProfile} from '../../data/profile/useProfile.js';
import {OnboardingStep} from './OnboardingStep.jsx';

export function OnboardingScreen({navigation}) {
  const {t} = useTranslation();
  const updateProfile = useUpdateProfile();
  const {control, handleSubmit} = usePersonalDetailsForm();
  const [saveDetails, isSaving] = useAction(
    handleSubmit(async details => {
      await updateProfile(details);
      navigation.navigate('OnboardingSources');
    }),
  );
  return (
    <OnboardingStep
      name="details"
      footer={<Button label={t('common.continue')} isPending={isSaving} onPress={saveDetails} />}
    >
      <RecordTransferNotice />
      <EmailConfirmationNotice />
      <Column gap="xl">
        <PersonalDetailsFields control={control} />
        <PreferenceField name="units" />
      </Column>
    </OnboardingStep>
  );
}
