import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { HUTS } from "./landmarks/huts";

const HEADER = ["name", "lat", "lon", "season", "hours", "beds", "comment"];

const ROWS = [
  [HUTS.malfinerHuette, "15.06.-30.09.", "06:00-22:00", 52, "The winter room is never locked."],
  [HUTS.sulzeinerHuette, "", "", 80, "Cash only."],
] as const;

export function writeHutList(folder: string): Promise<void> {
  const rows = ROWS.map(([{ name, point }, ...facts]) => [name, point.lat.toFixed(4), point.lon.toFixed(4), ...facts]);
  return writeFile(join(folder, "huts.csv"), [HEADER, ...rows].map((cells) => `${cells.join(";")}\n`).join(""));
}
