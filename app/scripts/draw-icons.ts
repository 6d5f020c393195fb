import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { drawLogo } from "../src/assets/logo";

const IMAGES = [
  { name: "icon.png", size: 1024, svg: drawLogo({ groundRadius: 0 }) },
  // Android's masks keep only the middle 61 %. The splash screen shows this one too.
  { name: "adaptive-icon.png", size: 1024, svg: drawLogo({ scale: 0.56 }) },
  { name: "favicon.png", size: 96, svg: drawLogo({ groundRadius: 20, scale: 0.96 }) },
];

for (const { name, size, svg } of IMAGES) {
  const path = fileURLToPath(new URL(`../src/assets/images/${name}`, import.meta.url));
  await sharp(Buffer.from(svg)).resize(size).png({ palette: true }).toFile(path);
}
