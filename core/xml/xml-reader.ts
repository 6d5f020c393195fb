import { SaxesParser } from "saxes";
import { Refusal } from "../contract/refusal";

const MAX_DEPTH = 64;
// The parser holds a text, comment or attribute whole.
const MAX_CHARACTERS_BETWEEN_TAGS = 16_000_000;

export interface XmlFormat {
  /** As in "a GPX file". */
  title: string;
  /** Of its refusals: `not_<code>` and `<code>_damaged`. */
  code: string;
  root: string;
  /** `path` holds the names of the elements round this one. */
  open(name: string, attributes: Record<string, string>, path: readonly string[]): void;
  close?(name: string, text: string, path: readonly string[]): void;
}

export interface XmlReader {
  write(text: string): void;
  close(): void;
  /** Names the line. */
  refuse(code: string, cause: string): never;
}

/** Reads piece by piece and expands no entity. It goes by local names, since real files get their namespaces wrong. */
export function createXmlReader(format: XmlFormat): XmlReader {
  const parser = new SaxesParser({ xmlns: false });
  const path: string[] = [];
  let text = "";
  let hasBegun = false;
  let isOfFormat = false;
  let sinceTag = 0;

  const refuse = (code: string, cause: string): never => {
    if (!isOfFormat) throw new Refusal(422, `not_${format.code}`, `This is not a ${format.title} file in UTF-8.`);
    throw new Refusal(422, code, `${cause} in line ${parser.line}.`, { line: parser.line });
  };
  const refuseDamaged = (): never => refuse(`${format.code}_damaged`, `The ${format.title} file is damaged or cut off`);

  // Apple Health under iOS 16 wrote one attribute twice.
  parser.on("error", ({ message }) => message.includes("duplicate attribute") || refuseDamaged());
  parser.on("text", (piece) => (text += piece));
  parser.on("cdata", (piece) => (text += piece));
  parser.on("opentag", ({ name: qualified, attributes }) => {
    const name = qualified.slice(qualified.indexOf(":") + 1);
    text = "";
    sinceTag = 0;
    isOfFormat ||= name === format.root;
    if (!isOfFormat || path.length === MAX_DEPTH) refuseDamaged();
    format.open(name, attributes, path);
    path.push(name);
  });
  parser.on("closetag", () => {
    const name = path.pop()!;
    format.close?.(name, text, path);
  });

  return {
    write(piece) {
      if (sinceTag > MAX_CHARACTERS_BETWEEN_TAGS) refuseDamaged();
      sinceTag += piece.length;
      // XML allows nothing before its declaration, yet Strava puts spaces there.
      const content = hasBegun ? piece : piece.trimStart();
      hasBegun ||= content !== "";
      parser.write(content);
    },
    close: () => void parser.close(),
    refuse,
  };
}

export function readNumber(text: string = ""): number | null {
  const value = Number(text);
  return Number.isFinite(value) && (value !== 0 || text.trim()) ? value : null;
}

/** Times in track files are UTC, also where they do not say so. */
export function readTime(text: string): number | null {
  const time = text.trim();
  return Date.parse(time.endsWith("Z") || /[+-]\d\d:?\d\d$/.test(time) ? time : `${time}Z`) || null;
}
