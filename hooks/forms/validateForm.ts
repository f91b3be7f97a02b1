import type { FieldErrors, FieldValues, ResolverResult } from 'react-hook-form';
import * as v from 'valibot';

/**
 * Validates a flat form's `values` against `schema`, in the result format of a react-hook-form
 * resolver. Each invalid field gets its first error.
 *
 * Metro resolves `@hookform/resolvers/valibot` to its CommonJS build, which would add a second copy
 * of both valibot and react-hook-form to the bundle.
 */
export function validateForm<Values extends FieldValues, Output>(
  schema: v.GenericSchema<unknown, Output>,
  values: Values,
): ResolverResult<Values, Output> {
  const result = v.safeParse(schema, values, { abortPipeEarly: true });
  if (result.success) return { values: result.output, errors: {} };

  const errorEntries = result.issues.map((issue) => [
    v.getDotPath(issue),
    { type: issue.type, message: issue.message },
  ]);
  return { values: {}, errors: Object.fromEntries(errorEntries) as FieldErrors<Values> };
}
