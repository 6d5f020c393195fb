import type { ReactElement } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { StyleSheet, type TextInputProps } from "react-native";
import { SPACE } from "@/constants/layout";
import { Text } from "../display/text";
import { Field, type FieldProps } from "./field";
import { InputBox } from "./input-box";

interface Props<Values extends FieldValues, Parsed> extends FieldProps, Omit<TextInputProps, "value"> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  unit?: string;
}

/** A text input of a react-hook-form. `error` words the fault, where the schema's message is not for users. */
export function TextField<Values extends FieldValues, Parsed = Values>(props: Props<Values, Parsed>): ReactElement {
  const { control, name, label, hint, error, unit, onChangeText, onBlur, ...input } = props;
  const {
    field: { ref, value, onChange, onBlur: touch },
    fieldState,
  } = useController({ control, name });

  return (
    <Field label={label} hint={hint} error={fieldState.error && (error ?? fieldState.error.message)}>
      <InputBox
        {...input}
        ref={ref}
        aria-label={label}
        invalid={fieldState.invalid}
        value={value ?? ""}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        onBlur={(event) => {
          touch();
          onBlur?.(event);
        }}
        after={
          unit ? (
            <Text muted style={styles.unit}>
              {unit}
            </Text>
          ) : null
        }
      />
    </Field>
  );
}

const styles = StyleSheet.create({ unit: { marginRight: SPACE.md } });
