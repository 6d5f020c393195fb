import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { type ReactElement, useState } from "react";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { FONT } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";
import { IN_THE_ALPS } from "@/utils/format/times";
import type { DateTimeProps } from "./date-time-props";

/** Each input edits this slice of "2027-07-31T08:00". */
const INPUTS = {
  date: { type: "date", from: 0, to: 10 },
  time: { type: "time", from: 11, to: 16 },
  datetime: { type: "datetime-local", from: 0, to: 16 },
};

const wallTime = (moment: Date): string => format(moment, "yyyy-MM-dd'T'HH:mm", IN_THE_ALPS);

export function DateTimeInput({ label, mode, value, onChange, min, max }: DateTimeProps): ReactElement {
  const { colors, dark } = useTheme();
  // A date passes through incomplete and out-of-range values while it is typed.
  const [typed, setTyped] = useState<string | null>(null);
  const { type, from, to } = INPUTS[mode];
  const show = (moment: Date): string => wallTime(moment).slice(from, to);

  function change(input: HTMLInputElement): void {
    setTyped(input.value);
    const whole = wallTime(value);
    const picked = parseISO(whole.slice(0, from) + input.value + whole.slice(to), IN_THE_ALPS).getTime();
    if (input.validity.valid && !Number.isNaN(picked)) onChange(new Date(picked));
  }

  return (
    <input
      required
      type={type}
      aria-label={label}
      value={typed ?? show(value)}
      min={min && show(min)}
      max={max && show(max)}
      onChange={({ target }) => change(target)}
      onBlur={() => setTyped(null)}
      style={{
        minHeight: TOUCH_TARGET,
        padding: `0 ${SPACE.md}px`,
        border: `1px solid ${colors.outline}`,
        borderRadius: RADIUS,
        font: `16px ${FONT.regular}`,
        color: colors.onSurface,
        background: colors.surface,
        outlineColor: colors.primary,
        colorScheme: dark ? "dark" : "light",
      }}
    />
  );
}
