import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button.jsx';
import {Sheet} from '../Sheet.jsx';
import {useAction} from '../useAction.js';

/**
 * A sheet around a react-hook-form `form`. `onSave` is its submit handler; the sheet closes unless
 * that resolves to false. `children` may be a function of the submit handler, for a field's return key.
 */
export function EditorSheet({form, submitLabel, onSave, onClose, children, ...props}) {
  const {t} = useTranslation();
  const {isDirty} = useFormState({control: form.control});
  const [submitForm, isSaving] = useAction(() =>
    form.handleSubmit(async (...values) => {
      if ((await onSave(...values)) !== false) onClose();
    })(),
  );
  return (
    <Sheet
      hasUnsavedChanges={isDirty}
      footer={
        <Button label={submitLabel ?? t('common.save')} isPending={isSaving} onPress={submitForm} />
      }
      onClose={onClose}
      {...props}
    >
      {typeof children === 'function' ? children(submitForm) : children}
    </Sheet>
  );
}
