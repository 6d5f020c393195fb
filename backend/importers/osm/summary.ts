import { counted } from "../counted";
import type { InputFile } from "../importer";
import type { Survey } from "./survey";

export function summarise({ extracts, nodes, ways }: Survey, files: InputFile[], replacesMap: boolean): string[] {
  const days = [...new Set(extracts.flatMap(({ header }) => header.dataAt?.toISOString().slice(0, 10) ?? []))];
  const names = extracts.map(({ file }) => file.name).join(", ");
  const asOf = days.length > 0 ? `, as of ${days.join(" and ")}` : "";
  const lines = [
    `OpenStreetMap: ${counted(nodes.index.size, "node")} and ${counted(ways.index.size, "way")} from ${names}${asOf}`,
  ];
  if (replacesMap) lines.push("This replaces the whole earlier map. To keep a region, import it with the rest.");
  for (const { name } of files.filter((file) => !extracts.some((extract) => extract.file === file))) {
    lines.push(`Passed over ${name}, as there is a newer extract of the same region.`);
  }
  if (days.length > 1) {
    lines.push("The extracts differ in date. Where they overlap the newer wins, but what was deleted since stays.");
  }
  for (const { file, coverage } of extracts.filter((extract) => extract.coverage.missingShare > 0)) {
    const share = `About ${Math.ceil(coverage.missingShare * 100)} % of ${file.name}`;
    lines.push(`${share} has no terrain, and no route can go there. Terrain is missing in ${coverage.missingTiles}.`);
  }
  return lines;
}
