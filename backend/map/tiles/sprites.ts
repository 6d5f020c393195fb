import type { SpriteChoice } from "@gratweg/core/contract/map";
import { mapIcons, type MapImage } from "@gratweg/core/map/style/icons";
import { MAP_PALETTES } from "@gratweg/core/map/style/palette";
import { mapPatterns } from "@gratweg/core/map/style/patterns";

const SVG_DOTS_PER_INCH = 72;

interface Sprite {
  name: string;
  svg: string;
  frame: { x: number; y: number; width: number; height: number; pixelRatio: number };
}

function layOutInRow({ theme, sheet }: SpriteChoice): Sprite[] {
  const pixelRatio = sheet === "icons@2x" ? 2 : 1;
  const images: Record<string, MapImage> = { ...mapIcons(MAP_PALETTES[theme]), ...mapPatterns(MAP_PALETTES[theme]) };
  let end = 0;
  return Object.entries(images).map(([name, { size, svg }]) => {
    const frame = { x: end, y: 0, width: size * pixelRatio, height: size * pixelRatio, pixelRatio };
    end += frame.width;
    return { name, svg, frame };
  });
}

export function spriteIndex(choice: SpriteChoice): Record<string, Sprite["frame"]> {
  return Object.fromEntries(layOutInRow(choice).map(({ name, frame }) => [name, frame]));
}

export async function drawSpriteSheet(choice: SpriteChoice): Promise<Uint8Array> {
  const { default: sharp } = await import("sharp");
  const sprites = layOutInRow(choice);
  const width = Math.max(...sprites.map(({ frame }) => frame.x + frame.width));
  const height = Math.max(...sprites.map(({ frame }) => frame.height));
  return sharp({ create: { width, height, channels: 4, background: "transparent" } })
    .composite(
      sprites.map(({ svg, frame }) => ({
        input: Buffer.from(svg),
        density: SVG_DOTS_PER_INCH * frame.pixelRatio,
        left: frame.x,
        top: frame.y,
      })),
    )
    .png()
    .toBuffer();
}
