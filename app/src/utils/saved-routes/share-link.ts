export const SHARED_ROUTE_PATH = "shared/:token";
/** With the path's own slash, this makes `gratweg://app/…`. */
export const APP_ORIGIN = "gratweg:/";

/** `origin` is the server's address, or the app's own scheme. */
export function shareLink(origin: string, token: string): string {
  return `${origin}/app/${SHARED_ROUTE_PATH.replace(":token", encodeURIComponent(token))}`;
}
