/** The server that serves the web app also answers its calls. */
export function serverUrl(): string {
  return window.location.origin;
}
