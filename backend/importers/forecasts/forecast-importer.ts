import { createReadStream } from "node:fs";
import type { Readable } from "node:stream";
import { withZip } from "../../files/zip";
import { counted } from "../counted";
import { BadFile, reading, type Importer, type ImportRun, type InputFile } from "../importer";
import { isJsonLike, startOf } from "../json-files";
import { pruneForecasts } from "./prune-forecasts";
import { readMosmix } from "./read-mosmix";
import { readOpenMeteo } from "./read-open-meteo";
import { storeForecasts, type Stored } from "./store-forecasts";

const KMZ = /\.kmz$/i;
const KML = /\.kml$/i;
const OPEN_METEO_START = /"(generationtime_ms|utc_offset_seconds|hourly(_units)?)"|^\s*\[?\s*\{\s*"latitude"/;

export const forecastImporter: Importer = {
  title: "forecasts (DWD MOSMIX .kmz or .kml, Open-Meteo .json)",
  lane: "conditions",

  async recognises(file) {
    if (KML.test(file.name)) return /mosmix|dwd/i.test(file.name + (await startOf(file)));
    return KMZ.test(file.name) || isJsonLike(file, OPEN_METEO_START);
  },

  async run(files, run) {
    run.progress("Pruning old forecasts");
    await pruneForecasts(run);
    const summary: string[] = [];
    for (const file of files) {
      const { taken, older } = await reading(file, () => storeFile(file, run));
      if (taken + older === 0) throw new BadFile(file, "holds no forecast.");
      const leftOut = older > 0 ? ` Left out ${counted(older, "point")}, for which a later issue is there.` : "";
      summary.push(`Forecast ${file.name}: ${counted(taken, "point")}.${leftOut}`);
    }
    return summary;
  },
};

function storeFile(file: InputFile, run: ImportRun): Promise<Stored> {
  async function* withProgress(stream: Readable, bytes: number): AsyncGenerator<Buffer> {
    let done = 0;
    for await (const chunk of stream as AsyncIterable<Buffer>) {
      run.progress(`Reading ${file.name}`, (done += chunk.length) / bytes);
      yield chunk;
    }
  }
  const storeMosmix = (stream: Readable, bytes: number): Promise<Stored> =>
    storeForecasts(run.db, readMosmix(withProgress(stream, bytes)));

  if (KML.test(file.name)) return storeMosmix(createReadStream(file.path), file.bytes);
  if (!KMZ.test(file.name)) return storeForecasts(run.db, readOpenMeteo(file, run.now));
  return withZip(file.path, async (members) => {
    const kml = members.find(({ name }) => KML.test(name));
    if (!kml) throw new Error("holds no .kml file.");
    return storeMosmix(await kml.stream(), kml.bytes);
  });
}
