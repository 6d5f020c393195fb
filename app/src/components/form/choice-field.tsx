import type { ReactElement } from "react";
import type { ChoiceProps } from "./choice";
import { Field, type FieldProps } from "./field";
import { SegmentedChoice } from "./segmented-choice";

/** A segmented choice under its visible label. */
export function ChoiceField<Value>({ hint, error, ...choice }: ChoiceProps<Value> & FieldProps): ReactElement {
  return (
    <Field label={choice.label} hint={hint} error={error}>
      <SegmentedChoice {...choice} />
    </Field>
  );
}
