import { toNestErrors } from '@hookform/resolvers';
import { detailsOf } from '@sesafar/contract';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { describeError } from '@/lib/describe-error';
import { describeIssue } from '@/lib/describe-issue';
import { i18n } from '@/lib/i18n';

/** A form checked by the contract's own schema, whose error messages are in the user's language. */
export function useSchemaForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values, unknown, Parsed> {
  return useForm<Values, unknown, Parsed>({
    defaultValues,
    // The stock zod resolver drops an issue's params and limits, which the translation needs.
    resolver(values, _context, options) {
      const result = schema.safeParse(values);
      if (result.success) return { values: result.data, errors: {} };
      const errors: Record<string, FieldError> = {};
      for (const issue of result.error.issues) {
        const path = issue.path.join('.');
        errors[path] ??= { type: issue.code, message: describeIssue(issue, get(values, path)) };
      }
      return { values: {}, errors: toNestErrors(errors, options) };
    },
  });
}

/** Puts a failed save beside the field that the server named, or else in `errors.root`. */
export function showRefusal<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  error: unknown,
): void {
  const field = detailsOf(error, 'invalid_request')?.field;
  if (field && get(form.getValues(), field) !== undefined) {
    form.setError(field as Path<Values>, { message: i18n.t('field.invalid', { ns: 'errors' }) });
  } else {
    form.setError('root', { message: describeError(error) });
  }
}
