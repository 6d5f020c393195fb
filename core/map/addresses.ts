import { fillPath, PATH_PARAMETER, type Endpoint } from "../contract/endpoint";
import { getMapStyle, type MapTheme } from "../contract/map";

/** An endpoint's address as a style gives it, with `{z}` for `:z`. */
export function addressTemplate(baseUrl: string, { path }: Endpoint, known: Record<string, string> = {}): string {
  return baseUrl + path.replace(PATH_PARAMETER, (_, name: string) => known[name] ?? `{${name}}`);
}

export function styleAddress(baseUrl: string, theme: MapTheme): string {
  return baseUrl + fillPath(getMapStyle, { theme }).path;
}
