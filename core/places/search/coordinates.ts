import { isOnEarth, type Point } from "../../geo/point";

const DECIMAL = String.raw`(-?\d+\.\d+)`;
/** Links of map services and `geo:` addresses, the marked position before the view's centre. */
const LINKS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `(?:[=@]|geo:)${DECIMAL}(?:,|%2C)${DECIMAL}`,
  String.raw`map=[\d.]+/${DECIMAL}/${DECIMAL}`,
].map((pattern) => new RegExp(pattern, "i"));

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = `(-?${NUMBER})(?: ?°(?: ?(${NUMBER}) ?'?(?: ?(${NUMBER}) ?")?)?)?`;
/** O is the German Ost. */
const SIDE = "([NSEWO])";
const SIDES_AFTER = new RegExp(`^()${ANGLE} ?(?:${SIDE}[ ,;/]*|[ ,;/]+)()${ANGLE} ?${SIDE}?$`);
const SIDES_BEFORE = new RegExp(`^${SIDE} ?${ANGLE}()[ ,;/]*${SIDE} ?${ANGLE}()$`);
const GROUPS_PER_ANGLE = 5;

/** Reads pasted coordinates: decimal degrees, degrees with minutes and seconds, or a link to a map. */
export function readCoordinates(text: string): Point | null {
  const link = LINKS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (link) return onEarth(Number(link[1]), Number(link[2]));

  const plain = text
    .toUpperCase()
    .replace(/[′’‘´]/g, "'")
    .replace(/''|[″”“]/g, '"')
    .replace(/[º˚]/g, "°")
    .replace(/−/g, "-")
    .replace(/[()\s]+/g, " ")
    .trim();
  const groups = (SIDES_AFTER.exec(plain) ?? SIDES_BEFORE.exec(plain))?.slice(1);
  if (!groups) return null;
  const first = readAngle(groups.slice(0, GROUPS_PER_ANGLE));
  const second = readAngle(groups.slice(GROUPS_PER_ANGLE));
  if (first.axis && first.axis === second.axis) return null;
  const isLonFirst = first.axis === "lon" || second.axis === "lat";
  return isLonFirst ? onEarth(second.degrees, first.degrees) : onEarth(first.degrees, second.degrees);
}

function readAngle([before, degrees = "", minutes, seconds, after]: (string | undefined)[]): {
  degrees: number;
  axis?: keyof Point;
} {
  const read = (text = "0"): number => Math.abs(Number(text.replace(",", ".")));
  const side = before || after;
  const sign = degrees.startsWith("-") || side === "S" || side === "W" ? -1 : 1;
  // Whole degrees are a hundred kilometres wide: that is someone still typing, or "47,1" as one number.
  const isValid = (/[.,]/.test(degrees) || minutes !== undefined) && read(minutes) < 60 && read(seconds) < 60;
  return {
    degrees: isValid ? sign * (read(degrees) + read(minutes) / 60 + read(seconds) / 3600) : NaN,
    axis: side ? ("NS".includes(side) ? "lat" : "lon") : undefined,
  };
}

function onEarth(lat: number, lon: number): Point | null {
  return isOnEarth({ lat, lon }) ? { lat, lon } : null;
}
