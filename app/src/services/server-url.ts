export function serverUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address when building the app.");
  return url.replace(/\/+$/, "");
}
