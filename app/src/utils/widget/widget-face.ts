import type { Language, Units } from "@gratweg/core/contract/account";
import type { Board } from "@gratweg/core/contract/transit";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import type { Point } from "@gratweg/core/geo/point";
import { glanceAt, type GlanceRow } from "@gratweg/core/transit/board/glance";
import { DARK_THEME, LIGHT_THEME, type Theme } from "@/constants/theme";
import { MODE_COLORS } from "@/constants/transit-colors";
import { i18n } from "@/i18n/i18n";
import { createFormat } from "../format/format";
import { APP_ORIGIN } from "../saved-routes/share-link";
import { dotted } from "../tour-check/finding-line";
import { transitWords } from "../transit/transit-words";

export const WIDGET_PATH = "widget";
const MAX_ROWS = 6;

export interface WidgetWish {
  point: Point;
  language: Language;
  units: Units;
}

export interface FetchedBoard {
  /** Null where no stop is near. */
  board: Board | null;
  fetchedAt: number;
}

export type WidgetContent = (WidgetWish & { fetched: FetchedBoard | null }) | { language: Language; point?: never };

export interface FaceRow {
  line: string;
  fill: string;
  ink: string;
  headsign: string;
  /** "14:14" */
  clock: string;
  /** "12 min", "now" or "tomorrow". */
  wait: string;
  /** "12 min from 14:02", which stays true on a picture that is not drawn again. */
  lastingWait: string;
  /** The epoch milliseconds to count down to in place of `wait`, or 0. */
  countsTo: number;
  note: string;
  isLast: boolean;
}

export type FaceColors = Record<"ground" | "text" | "muted" | "accent" | "warning", string>;

/** What every widget draws. iOS stores it as a property list, so what is absent is "" and never null. */
export interface WidgetFace {
  title: string;
  url: string;
  rows: FaceRow[];
  /** In place of rows. */
  message: string;
  warning: string;
  /** Its age and the way to the stop. */
  footer: string;
  refreshLabel: string;
  light: FaceColors;
  dark: FaceColors;
}

function colorsOf({ colors, tones }: Theme): FaceColors {
  const { surface: ground, onSurface: text, onSurfaceVariant: muted, primary: accent } = colors;
  return { ground, text, muted, accent, warning: tones.caution.text };
}

export function widgetFace(content: WidgetContent, now: Date): WidgetFace {
  const t = i18n.getFixedT(content.language, "widget");
  const transit = i18n.getFixedT(content.language, "transit");
  const blank = (path: string, message: string): WidgetFace => ({
    title: transit("board.title"),
    url: `${APP_ORIGIN}/app/${path}`,
    rows: [],
    message,
    warning: "",
    footer: "",
    refreshLabel: t("face.refresh"),
    light: colorsOf(LIGHT_THEME),
    dark: colorsOf(DARK_THEME),
  });
  if (!content.point) return blank(WIDGET_PATH, t("face.setUp"));
  const { fetched } = content;
  if (!fetched?.board) return blank("stops", t(fetched ? "face.noStop" : "face.notLoaded"));

  const format = createFormat(content.language, content.units);
  const words = transitWords(transit, format);
  function toRow({ next, minutes, following, last, isNextDay }: GlanceRow): FaceRow {
    const counts = !isNextDay && minutes > 0;
    const day = words.day(next.time, now) ?? transit("today");
    const wait = isNextDay ? day : counts ? words.minutes(minutes) : transit("board.now");
    const onward = dotted(
      following && following !== last && t("face.then", { time: format.clock(following.time) }),
      last && t("face.last", { time: format.clock(last.time) }),
    );
    const role = isNextDay ? transit("wayHome.first") : next.isLast ? transit("wayHome.last") : onward;
    return {
      line: next.line || transit(`vehicle.${next.vehicle}`),
      fill: MODE_COLORS[next.mode].fill,
      ink: MODE_COLORS[next.mode].text,
      headsign: next.headsign,
      clock: (next.isApproximate ? "~" : "") + format.clock(next.time),
      wait,
      lastingWait: isNextDay
        ? format.day(next.time)
        : t("face.waitFrom", { wait: words.minutes(minutes), time: format.clock(now) }),
      countsTo: counts ? Date.parse(next.time) : 0,
      note: dotted(next.booking && transit(`booking.${next.booking}`), role),
      isLast: next.isLast && !isNextDay,
    };
  }

  const { stop, rows, state, coverage, kind } = glanceAt(fetched.board, now);
  const messages = { over: transit("board.noneTonight"), unknown: transit("board.unknown") };
  const message = state === "over" || state === "unknown" ? messages[state] : t("face.usedUp");
  return {
    ...blank(`stops/${encodeURIComponent(stop.id)}`, rows.length > 0 ? "" : message),
    title: stop.name,
    rows: rows.slice(0, MAX_ROWS).map(toRow),
    warning: dotted(
      coverage !== "covered" && transit(`coverage.${coverage}`),
      kind !== "published" && transit("notForTravel", { kind: transit(`kind.${kind}`) }),
    ),
    footer: dotted(
      t("face.updated", { time: words.dayAndClock(new Date(fetched.fetchedAt), now) }),
      format.distance(planeDistanceM(content.point, fetched.board)),
    ),
  };
}
