import {shallowEqual} from 'react-redux';

/**
 * Returns the fields of `values` that differ from `initialValues`, so that a
 * save does not overwrite fields that another user changed.
 */
export function pickChangedFields<Values extends object>(
  values: Values,
  initialValues: Partial<NoInfer<Values>>,
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([field, value]) =>
      !shallowEqual(value, initialValues[field as keyof Values]),
  );
  return Object.fromEntries(entries) as Partial<Values>;
}
