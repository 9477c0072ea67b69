// A form whose rules are the contract's: a refusal lands beside the field that it names, and what
// was typed stays. Leaving with changes asks first.

import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import { Problem } from '@/lib/failure';
import { toast } from '@/store/feedback.store';
import { useLeaveWarning } from './useLeaveWarning';

export function useEntryForm<Values extends FieldValues>(initial: Values) {
  const form = useForm<Values>({ defaultValues: initial as DefaultValues<Values> });
  const { isDirty, isSubmitting } = form.formState;
  useLeaveWarning(isDirty && !isSubmitting);

  function markFields(error: unknown) {
    const problems = Object.entries((error instanceof Problem && error.fields) || {});
    const shown = problems.filter(([name]) => name in initial);
    if (!shown.length) throw error;
    shown.forEach(([name, message], index) =>
      form.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 })
    );
    toast(shown.length > 1 ? 'Check the marked fields' : 'Check the marked field', 'danger');
  }

  /** Makes a button's handler. `save` gives false when the member backed out of saving. */
  const submitWith = (save: (values: Values) => Promise<unknown>) => () => {
    form.clearErrors();
    return form.handleSubmit(async values => {
      try {
        if ((await save(values)) !== false) form.reset(form.getValues());
      } catch (error) {
        markFields(error);
      }
    })();
  };

  return { ...form, isDirty, submitWith };
}
