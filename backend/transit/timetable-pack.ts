import { Timetable } from "@gratweg/core/transit/timetable";
import type { TimetableData } from "@gratweg/core/transit/timetable-data";
import type { PackKind } from "../packs/packs";

export const timetablePack: PackKind<TimetableData, Timetable> = {
  name: "timetable",
  title: "timetable",
  format: 1,
  open: (data) => new Timetable(data),
};
