import {useFormState} from 'react-hook-form';
import {Button, Sheet, useAction} from '../../components/index.js';

/** A sheet around `form`, with its submit button. `renderFields` receives the submit handler. */
export function FormSheet({form, title, submitLabel, onSubmit, onClose, renderFields}) {
  const {isDirty} = useFormState({control: form.control});
  const [submitForm, isSubmitting] = useAction(form.handleSubmit(onSubmit));
  return (
    <Sheet
      title={title}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={<Button label={submitLabel} isPending={isSubmitting} onPress={submitForm} />}
    >
      {renderFields(submitForm)}
    </Sheet>
  );
}
