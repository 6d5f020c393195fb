import type { DayCheck } from "@gratweg/core/tour-check/check-day";
import type { Deadline, DeadlineKind } from "@gratweg/core/tour-check/deadline";
import type { LateAdvice } from "@gratweg/core/tour-check/late-advice";
import type { Leave, TurnBack } from "@gratweg/core/tour-check/turn-back";
import type { TFunction } from "i18next";
import type { Format } from "../format/format";
import type { FindingLine } from "./finding-line";

export interface CheckWording {
  t: TFunction<"check">;
  format: Format;
}

interface Told {
  turn: TurnBack;
  isSummit: boolean;
}

/** "25 min" or "2 h 05 min", whatever the sign. */
function spanWords({ t, format }: CheckWording, minutes: number): string {
  const whole = Math.round(Math.abs(minutes));
  return whole < 60 ? t("minutes", { minutes: whole }) : format.duration(whole);
}

/** "25 min to spare" or "10 min late" */
export function marginWords(wording: CheckWording, marginMin: number): string {
  return wording.t(marginMin < 0 ? "margin.late" : "margin.spare", { span: spanWords(wording, Math.floor(marginMin)) });
}

/** "last cable car 16:30" */
export function deadlineWords({ t, format }: CheckWording, deadline: Deadline): string {
  return t(`deadline.${"vehicle" in deadline ? deadline.vehicle : deadline.kind}`, {
    time: format.clock(deadline.time),
  });
}

/** "Leave the summit by 14:10" */
function leaveWords({ t, format }: CheckWording, { from, by }: Leave, isSummit: boolean): string {
  return t(`leave.${isSummit && from !== "start" ? "summit" : from}`, { time: format.clock(by) });
}

/** An old or partial forecast can set the `named` deadline, and still miss earlier thunder. */
export function uncountedWords(
  { t }: CheckWording,
  kinds: readonly DeadlineKind[],
  named?: Deadline,
): string | undefined {
  const words = kinds.map((kind) => t(`kinds.${kind === "thunder" && named?.kind === kind ? "earlierThunder" : kind}`));
  return kinds[0] && t("uncounted", { list: words.join(", ") });
}

/** Names the day, on a tour of several. */
export function onDay({ t }: CheckWording, line: FindingLine, day: DayCheck, days: readonly DayCheck[]): FindingLine {
  return days.length > 1 ? { ...line, title: t("onDay", { day: days.indexOf(day) + 1, text: line.title }) } : line;
}

/** What to do. Undefined for someone who is on the way home and in time. */
export function adviceWords(
  wording: CheckWording,
  { turn: { late, leave }, isSummit }: Told,
  span: (minutes: number) => string = (minutes) => spanWords(wording, minutes),
): string | undefined {
  if (late) return lateWords(wording, late, span);
  return leave ? leaveWords(wording, leave, isSummit) : undefined;
}

export function spokenWarning(wording: CheckWording, told: Told): string {
  const { t, format } = wording;
  const { deadline, marginMin } = told.turn;
  const span = (minutes: number): string => format.duration(Math.abs(minutes));
  const facts = { deadline: deadlineWords(wording, deadline), span: span(marginMin) };
  const advice = adviceWords(wording, told, span);
  return t(marginMin < 0 ? "say.gone" : "say.tight", facts) + (advice ? ` ${advice}.` : "");
}

function lateWords({ t, format }: CheckWording, advice: LateAdvice, span: (minutes: number) => string): string {
  switch (advice.kind) {
    case "turnEarly":
      return t("late.turnEarly", { time: format.clock(advice.by) });
    case "turnNow":
      if (advice.marginMin >= 0) return t("late.turnNow");
      return t("late.turnAnyway", { saved: span(advice.savedMin), late: span(advice.marginMin) });
    case "back": {
      const back = t(`late.backTo.${advice.to}`, { span: span(advice.backMin) });
      return advice.onMin === null ? t("late.needsLift", { back }) : t("late.nearer", { back, on: span(advice.onMin) });
    }
    case "goOn":
      return t("late.goOn", { span: span(advice.onMin) });
    case "ferrataBehind":
    case "tooLate":
      return t(`late.${advice.kind}`);
  }
}
