import { resolve } from "node:path";

export const hasRealData = Boolean(process.env.REAL_DATA_DIR);

export function realData(...parts: string[]) {
  return resolve(process.env.REAL_DATA_DIR ?? "", ...parts);
}
