import { z } from "zod";

const port = z.coerce.number({ error: "must be a port number" }).int().min(1).max(65_535);

/** What `npm run dev` reads from the environment, besides DATABASE_URL. */
export const devSettings = z.object({
  // It also names a folder, which --fresh removes.
  DEV_DATABASE: z
    .string()
    .regex(/^\w{1,63}$/, "may hold only letters, digits and underscores")
    .default("gratweg_dev"),
  PORT: port.default(3000),
  EXPO_PORT: port.default(8081),
  WATCH_PORT: port.default(8082),
  GOOGLE_MAPS_API_KEY: z.string().optional(),
  LOG_LEVEL: z.string().default("warn"),
});
