export const LIVE_PATH = "live/:token";

export function liveLink(origin: string, token: string): string {
  return `${origin}/app/${LIVE_PATH.replace(":token", token)}`;
}
