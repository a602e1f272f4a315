import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Connects a field component to one value of a react-hook-form form. */
export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}
