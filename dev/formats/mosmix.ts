import { createWriteStream } from "node:fs";
import { basename } from "node:path";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { Point3 } from "@gratweg/core/geo/point";
import { addHours } from "date-fns/addHours";
import escapeHtml from "escape-html";
import yazl from "yazl";

const VALUE_WIDTH = 11;
const NAMESPACES =
  'xmlns:dwd="https://opendata.dwd.de/weather/lib/pointforecast_dwd_extension_V1_0.xsd" xmlns:kml="http://www.opengis.net/kml/2.2"';

export interface MosmixStation extends Point3 {
  id: string;
  name: string;
  /** By the DWD's element names, in its units. */
  elements: Record<string, readonly (number | null)[]>;
}

export interface MosmixIssue {
  issuer: string;
  /** A full hour. The steps begin one hour later. */
  issuedAt: Date;
  steps: number;
  stations: Iterable<MosmixStation>;
}

/** As KMZ or KML, by the path's ending. */
export async function writeMosmix(path: string, issue: MosmixIssue): Promise<void> {
  const kml = Readable.from(kmlPieces(issue)).map((text: string) => Buffer.from(text, "latin1"));
  if (path.endsWith(".kml")) return pipeline(kml, createWriteStream(path));
  const zip = new yazl.ZipFile();
  zip.addReadStream(kml, `${basename(path, ".kmz")}.kml`, { compressionLevel: 1 });
  zip.end();
  await pipeline(zip.outputStream, createWriteStream(path));
}

function* kmlPieces({ issuer, issuedAt, steps, stations }: MosmixIssue): Generator<string> {
  const times = Array.from({ length: steps }, (_, step) => addHours(issuedAt, step + 1).toISOString());
  yield `<?xml version="1.0" encoding="ISO-8859-1" standalone="yes"?>
<kml:kml ${NAMESPACES}><kml:Document><kml:ExtendedData><dwd:ProductDefinition>
<dwd:Issuer>${escapeHtml(issuer)}</dwd:Issuer><dwd:ProductID>MOSMIX</dwd:ProductID>
<dwd:IssueTime>${issuedAt.toISOString()}</dwd:IssueTime>
<dwd:ForecastTimeSteps>${times.map((time) => `<dwd:TimeStep>${time}</dwd:TimeStep>`).join("\n")}</dwd:ForecastTimeSteps>
<dwd:FormatCfg><dwd:DefaultUndefSign>-</dwd:DefaultUndefSign></dwd:FormatCfg>
</dwd:ProductDefinition></kml:ExtendedData>\n`;

  // A list that many stations share is written out once.
  const written = new WeakMap<object, string>();
  for (const { id, name, lat, lon, ele, elements } of stations) {
    const forecasts = Object.entries(elements).map(([element, values]) => {
      if (!written.has(values))
        written.set(values, values.map((value) => (value?.toFixed(2) ?? "-").padStart(VALUE_WIDTH)).join(""));
      return `<dwd:Forecast dwd:elementName="${element}"><dwd:value>${written.get(values)}</dwd:value></dwd:Forecast>`;
    });
    yield `<kml:Placemark><kml:name>${id}</kml:name><kml:description>${escapeHtml(name)}</kml:description>
<kml:ExtendedData>${forecasts.join("\n")}</kml:ExtendedData>
<kml:Point><kml:coordinates>${lon},${lat},${ele}</kml:coordinates></kml:Point></kml:Placemark>\n`;
  }
  yield "</kml:Document></kml:kml>\n";
}
