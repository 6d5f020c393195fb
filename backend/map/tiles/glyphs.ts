import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { promisify } from "node:util";
import { GLYPHS_PER_RANGE } from "@gratweg/core/contract/map";
import { MAP_FONTS, type MapFont } from "@gratweg/core/map/fonts";

const require = createRequire(import.meta.url);

const FONT_FILES: Record<MapFont, string> = {
  [MAP_FONTS.regular]: "@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf",
  [MAP_FONTS.bold]: "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf",
  [MAP_FONTS.italic]: "@expo-google-fonts/inter/500Medium_Italic/Inter_500Medium_Italic.ttf",
};

interface Fontnik {
  range(options: { font: Buffer; start: number; end: number }, done: (error: Error | null, pbf: Buffer) => void): void;
}

export async function drawGlyphs(name: MapFont, start: number): Promise<Uint8Array> {
  const { range } = require("fontnik") as Fontnik;
  const font = await readFile(require.resolve(FONT_FILES[name]));
  return promisify(range)({ font, start, end: start + GLYPHS_PER_RANGE - 1 });
}
