import {
  deleteMe,
  exportMyData,
  getMe,
  languageSchema,
  requestCode,
  signOut,
  updateMe,
  verifyCode,
} from "@gratweg/core/contract/account";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";
import { callerAllowance, spendAllowances } from "./allowances";
import { zipFiles } from "./data-export";
import { exportParts } from "./export-parts";
import { endSessions, startSession } from "./sessions";
import { mailCode, redeemCode } from "./sign-in-codes";
import { deleteAccount, findOrCreateAccount, saveSettings } from "./user-repository";

// Shares of RATE_LIMIT_PER_MINUTE: by default 60 codes and 240 tries in 15 minutes, enough for a full hut's wifi.
const CODES_PER_CALLER = 0.05;
const TRIES_PER_CALLER = 0.2;

export function accountRouter(context: ServerContext): Handler[] {
  return [
    handle(requestCode, async ({ input, request }) => {
      await spendAllowances(context, [callerAllowance(context, request, "codes", CODES_PER_CALLER)]);
      const accepted = languageSchema.catch("en").parse(request.acceptsLanguages(languageSchema.options));
      await mailCode(context, input.email, input.language ?? accepted);
    }),
    handle(verifyCode, async ({ input, request }) => {
      await spendAllowances(context, [callerAllowance(context, request, "tries", TRIES_PER_CALLER)]);
      await redeemCode(context, input.email, input.code);
      const { id, settings } = await findOrCreateAccount(context, input.email);
      return { token: await startSession(context, id), user: settings };
    }),
    handle(signOut, ({ input, user }) => endSessions(context, user, input.everywhere)),
    handle(getMe, ({ user }) => user.settings),
    handle(updateMe, ({ input, user }) => saveSettings(context, user.id, input)),
    handle(deleteMe, ({ user }) => deleteAccount(context, user)),
    handle(exportMyData, async ({ user, response }) => {
      const files = await Promise.all(exportParts.map((part) => part(context, user)));
      response.attachment("gratweg-data.zip");
      return zipFiles(files.flat());
    }),
  ];
}
