import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/services/api/errors';
import { showErrorToast } from '@/store/useOverlayStore';

interface FormSubmit {
  submitForm: () => void;
  isSubmitting: boolean;
}

/** Validates form and calls saveValues. A failure shows on its fields, or else as a toast. */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  saveValues: (values: Output) => Promise<unknown>,
): FormSubmit {
  function showError(error: unknown): void {
    const fieldErrors = Object.entries(error instanceof ApiError ? error.fieldErrors : {});
    const ownFieldErrors = fieldErrors.filter(([fieldName]) => fieldName in form.getValues());
    for (const [errorIndex, [fieldName, message]] of ownFieldErrors.entries()) {
      form.setError(fieldName as Path<Input>, { message }, { shouldFocus: errorIndex === 0 });
    }
    if (ownFieldErrors.length === 0) showErrorToast(error);
  }

  const { isSubmitting } = form.formState;

  function submitForm(): void {
    if (!isSubmitting) void form.handleSubmit((values) => saveValues(values).catch(showError))();
  }

  return { submitForm, isSubmitting };
}
