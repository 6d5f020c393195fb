export const ACTIVITY_PATH = "activities/:id";

export function activityLink(origin: string, id: string): string {
  return `${origin}/app/${ACTIVITY_PATH.replace(":id", id)}`;
}
