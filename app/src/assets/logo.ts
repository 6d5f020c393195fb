import brand from "./brand.json";

interface LogoOptions {
  /** The corner radius of a spruce ground, in hundredths of the side. Without it, the mark stands alone. */
  groundRadius?: number;
  scale?: number;
}

/** A waymarked path up a ridge, as SVG. */
export function drawLogo({ groundRadius, scale = 0.86 }: LogoOptions): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    ${groundRadius === undefined ? "" : `<rect width="100" height="100" rx="${groundRadius}" fill="${brand.spruce}"/>`}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -52)" stroke-linejoin="round" stroke-linecap="round">
      <circle cx="75" cy="27" r="8" fill="${brand.yellow}"/>
      <path d="M44 78 68 43 92 78Z" fill="#93B8A2" stroke="#93B8A2" stroke-width="4"/>
      <path d="M8 78 42 22 76 78Z" fill="${brand.stone}" stroke="${brand.stone}" stroke-width="4"/>
      <path d="M25 73 55 63 32 54 48 45 42 35" fill="none" stroke="${brand.red}" stroke-width="5"/>
    </g>
  </svg>`;
}
