import Papa from "papaparse";
import type { ZipMember } from "../../../files/zip";

const MAX_ROW_LENGTH = 1 << 20;

/** Streams a table's rows, many at a time. GTFS allows no line break inside a value, so a line is a row. */
export async function* rowsOf(member: ZipMember, progress: (length: number) => void): AsyncGenerator<string[][]> {
  let rest = "";
  for await (const chunk of (await member.stream()).setEncoding("utf8") as AsyncIterable<string>) {
    const text = rest + chunk;
    const end = text.lastIndexOf("\n") + 1;
    rest = text.slice(end);
    if (rest.length > MAX_ROW_LENGTH) throw new Error(`${member.name} is not a table of text.`);
    progress(chunk.length);
    yield parseRows(text.slice(0, end));
  }
  yield parseRows(`${rest}\n`);
}

/** A stray quotation mark would swallow the rows after it, so its own row is read without any. */
function parseRows(text: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: ",", newline: "\n" });
  if (errors.length === 0) return data;
  const lines = text.split(/(?<=\n)/);
  return lines.length > 1 ? lines.flatMap(parseRows) : parseRows(text.replaceAll('"', ""));
}
