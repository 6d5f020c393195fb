import { z } from "zod";
import { fileAnswer, instantSchema, noAnswer, noInput } from "./common";
import { defineEndpoint } from "./endpoint";
import { homeSchema } from "./journeys";
import { lessonsSchema } from "./learned-pace";
import { bikeLevelSchema, climbRateSchema, flatSpeedSchema, gradeSchema, runFactorSchema } from "./planning";

export const CODE_DIGITS = 6;
export const CODE_VALID_MIN = 10;
export const MAX_CODE_TRIES = 5;
const MAX_EMAIL_LENGTH = 254;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email("Expected an email address, such as name@example.org"));

export const codeSchema = z
  .string()
  .overwrite((text) => text.replace(/\s/g, ""))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `Expected the ${CODE_DIGITS} digits from the email`);

export const languageSchema = z.enum(["en", "de"]);
export type Language = z.infer<typeof languageSchema>;

export const unitsSchema = z.enum(["metric", "imperial"]);
export type Units = z.infer<typeof unitsSchema>;

export const userSettingsSchema = z.object({
  flatSpeedKmh: flatSpeedSchema,
  climbRateMh: climbRateSchema,
  climbSource: z.enum(["auto", "manual"]),
  bikeLevel: bikeLevelSchema,
  gradeLimit: gradeSchema,
  /** Null until the user chooses: each device then keeps its own. */
  units: unitsSchema.nullable(),
  language: languageSchema.nullable(),
  /** Where journeys by public transport begin and end. */
  home: homeSchema.nullable(),
});
export type UserSettings = z.infer<typeof userSettingsSchema>;

/** The settings with what the user's activities have taught, which no call sets. */
export const learnedSettingsSchema = userSettingsSchema.extend({ runFactor: runFactorSchema, lessons: lessonsSchema });
export type LearnedSettings = z.infer<typeof learnedSettingsSchema>;

export const userSchema = learnedSettingsSchema.extend({ id: z.uuid(), email: z.string(), createdAt: instantSchema });
export type User = z.infer<typeof userSchema>;

export const requestCode = defineEndpoint({
  method: "POST",
  path: "/auth/request",
  summary: "Mail a sign-in code, which replaces any earlier one",
  access: "public",
  input: z.object({ email: emailSchema, language: languageSchema.optional() }),
  answer: noAnswer,
});

export const verifyCode = defineEndpoint({
  method: "POST",
  path: "/auth/verify",
  summary: "Trade the code for a session; the first one opens the account",
  access: "public",
  input: z.object({ email: emailSchema, code: codeSchema }),
  answer: z.object({ token: z.string(), user: userSchema }),
});

export const signOut = defineEndpoint({
  method: "POST",
  path: "/auth/sign-out",
  summary: "End this session, or every session of the account",
  access: "user",
  input: z.object({ everywhere: z.boolean().default(false) }),
  answer: noAnswer,
});

const me = { path: "/me", access: "user", input: noInput } as const;

export const getMe = defineEndpoint({ ...me, method: "GET", summary: "The signed-in user", answer: userSchema });

export const updateMe = defineEndpoint({
  ...me,
  method: "PATCH",
  summary: "Change some settings",
  input: userSettingsSchema.partial(),
  answer: userSchema,
});

export const deleteMe = defineEndpoint({
  ...me,
  method: "DELETE",
  summary: "Delete the account and all its data, at once",
  answer: noAnswer,
});

export const exportMyData = defineEndpoint({
  ...me,
  method: "GET",
  path: "/me/export",
  summary: "Everything that is stored about the user, as a ZIP archive",
  answer: fileAnswer,
  produces: "application/zip",
});
