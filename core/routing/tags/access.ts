import type { Tags } from "../../map/tags";
import type { Condition } from "../conditions";
import type { Access } from "../edge-facts";
import { readPeriod } from "./period";
import { valuesOf } from "./values";

export type Mode = "foot" | "bike";
type Ruling = "open" | NonNullable<Access["ban"]>;

/** The most general first. */
const KEYS: Record<Mode, string[]> = { foot: ["access", "foot"], bike: ["access", "vehicle", "bicycle"] };

const PRIVATE = new Set(["private", "military", "permit", "residents", "employees"]);
const PUBLIC = new Set([
  ...["yes", "designated", "official", "permissive", "public", "tolerated"],
  ...["destination", "customers", "dismount", "mtb", "optional_sidepath"],
]);
/** These stand for road signs that address vehicles. Walkers may use farm and forest roads all over the Alps. */
const OTHER_VEHICLES = new Set(["agricultural", "forestry", "delivery", "emergency", "psv", "bus", "use_sidepath"]);

const CONDITIONAL = /([^@;()]+)@\s*(?:\(([^)]*)\)?|([^;]*))/g;

/** The most specific tag wins. `banByDefault` holds unless a tag for this mode itself lifts it. */
export function readAccess(tags: Tags, mode: Mode, banByDefault?: Access["ban"]): Access {
  let ban = banByDefault;
  let conditions: Condition[] = [];
  for (const key of KEYS[mode]) {
    const mayOpen = !banByDefault || key === KEYS[mode].at(-1);
    const ruling = rulingOf(tags[key], mode);
    if (ruling && (ruling !== "open" || mayOpen)) {
      ban = ruling === "open" ? undefined : ruling;
      // Mappers often mean a general closure to hold in spite of such a tag, so it is kept as a warning.
      conditions = conditions.filter(({ opens }) => !opens).map((closure) => ({ ...closure, unsure: true }));
    }
    if (tags[key] === "discouraged") conditions.push({ opens: false, dates: [], weekdays: [], unsure: true });
    const conditional = tags[`${key}:conditional`];
    if (conditional) conditions.push(...readConditions(conditional, mode).filter(({ opens }) => mayOpen || !opens));
  }
  return { ban, conditions: conditions.length > 0 ? conditions : undefined };
}

export function hasBikePermission(tags: Tags): boolean {
  return rulingOf(tags.bicycle, "bike") === "open";
}

/** A list is as strict as its strictest ban. */
function rulingOf(tag: string | undefined, mode: Mode): Ruling | undefined {
  if (tag === undefined) return undefined;
  const values = valuesOf(tag);
  if (values.includes("no")) return "banned";
  if (values.some((value) => PRIVATE.has(value))) return "private";
  if (values.some((value) => PUBLIC.has(value))) return "open";
  return mode === "bike" && values.some((value) => OTHER_VEHICLES.has(value)) ? "banned" : undefined;
}

function readConditions(tag: string, mode: Mode): Condition[] {
  return [...tag.matchAll(CONDITIONAL)].flatMap(([, value, bracketed, bare]) => {
    const ruling = rulingOf(value, mode);
    // Comparisons, such as "weight > 7.5", concern lorries.
    const periods = (bracketed ?? bare!).split(";").filter((period) => period.trim() && !/[<>]/.test(period));
    return ruling ? periods.map((period) => ({ opens: ruling === "open", ...readPeriod(period) })) : [];
  });
}
