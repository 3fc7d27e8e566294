import { zodResolver } from '@hookform/resolvers/zod';
import { getDefaultErrorCode } from '@mizalla/rules/validation';
import { useForm } from 'react-hook-form';
import { getErrorText, getText } from '../content';

/** A react-hook-form form validated by a shared schema, with the server's errors on their fields. */
export function useSchemaForm(schema, defaultValues) {
  const form = useForm({
    defaultValues,
    mode: 'onTouched',
    resolver: zodResolver(schema, { error: getDefaultErrorCode }),
  });
  const { errors, isDirty, isSubmitting, isSubmitted } = form.formState;

  function showRequestError(error) {
    const fieldEntries = Object.entries(error.fields ?? {}).filter(
      ([name]) => form.getValues(name) !== undefined,
    );
    fieldEntries.forEach(([name, message]) =>
      form.setError(name, { type: 'server', message }, { shouldFocus: true }),
    );
    if (fieldEntries.length === 0) form.setError('root', { message: getErrorText(error) });
  }

  const hasInvalidFields = isSubmitted && Object.keys(errors).length > 0;
  return {
    ...form,
    isDirty,
    isSubmitting,
    errorText: errors.root?.message ?? (hasInvalidFields ? getText('common.fixFields') : undefined),
    showRequestError,
    /** Returns the props that make a field's Enter key move to the field `name`. */
    getNextFieldProps: (name) => ({
      enterKeyHint: 'next',
      blurOnSubmit: false,
      onSubmitEditing: () => form.setFocus(name),
    }),
    createSubmitHandler: (saveValues) =>
      form.handleSubmit((values) => saveValues(values).catch(showRequestError)),
  };
}
