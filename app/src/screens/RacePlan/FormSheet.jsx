import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, Sheet, useAction} from '../../components/index.js';

/** A sheet around a react-hook-form `form`. It closes once `onSave(values)` resolves. */
export function FormSheet({form, onSave, onClose, ...props}) {
  const {t} = useTranslation();
  const {isDirty} = useFormState({control: form.control});
  const [submitForm, isSaving] = useAction(
    form.handleSubmit(async values => {
      await onSave(values);
      onClose();
    }),
  );
  return (
    <Sheet
      hasUnsavedChanges={isDirty}
      footer={<Button label={t('common.save')} isPending={isSaving} onPress={() => submitForm()} />}
      onClose={onClose}
      {...props}
    />
  );
}
