import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { TextField } from "@/components/form/text-field";
import { useFormat } from "@/hooks/useFormat";
import { readTypedNumber } from "@/utils/format/typed-number";
import type { Unit } from "@/utils/format/units";

interface Props {
  label: string;
  hint?: string;
  unit: Unit;
  decimals: number;
  /** Schema, value and change are all metric. */
  schema: z.ZodNumber;
  value: number;
  onChange: (value: number) => void;
}

/** A number in the user's units, saved when they leave the field or the screen. */
export function NumberSetting({ label, hint, unit, decimals, schema, value, onChange }: Props): ReactElement {
  const { t } = useTranslation("profile");
  const format = useFormat();
  const show = (metric: number, round = Math.round): string =>
    format.number(round(metric * unit.perMetric * 10 ** decimals) / 10 ** decimals, decimals);

  const typed = z
    .string()
    .transform((text) => readTypedNumber(text, decimals) / unit.perMetric)
    .pipe(schema);
  const { control, getValues } = useForm({
    resolver: zodResolver(z.object({ typed })),
    values: { typed: show(value) },
    mode: "onTouched",
  });

  function save(): void {
    const text = getValues("typed");
    const { data } = typed.safeParse(text);
    // Untouched text is a rounded value, which must not replace the exact one.
    if (data !== undefined && text !== show(value) && data !== value) onChange(data);
  }

  const saveOnLeaving = useEffectEvent(save);
  useEffect(() => () => saveOnLeaving(), []);

  return (
    <TextField
      control={control}
      name="typed"
      label={label}
      hint={hint}
      unit={unit.symbol}
      error={t("settings.range", { min: show(schema.minValue!, Math.ceil), max: show(schema.maxValue!, Math.floor) })}
      inputMode="decimal"
      enterKeyHint="done"
      selectTextOnFocus
      onBlur={save}
    />
  );
}
