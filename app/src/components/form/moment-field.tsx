import type { ReactElement } from "react";
import { DateTimeInput } from "./date-time-input";
import type { DateTimeProps } from "./date-time-props";
import { Field, type FieldProps } from "./field";

/** The platform's own picker, on the Alps' clock. */
export function MomentField({ hint, error, ...input }: DateTimeProps & FieldProps): ReactElement {
  return (
    <Field label={input.label} hint={hint} error={error}>
      <DateTimeInput {...input} />
    </Field>
  );
}
