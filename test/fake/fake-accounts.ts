import { randomInt, randomUUID } from "node:crypto";
import { wrongCode } from "@gratweg/core/account/refusals";
import { changeSettings, DEFAULT_SETTINGS } from "@gratweg/core/account/settings";
import {
  CODE_DIGITS,
  CODE_VALID_MIN,
  deleteMe,
  getMe,
  MAX_CODE_TRIES,
  requestCode,
  signOut,
  updateMe,
  verifyCode,
} from "@gratweg/core/contract/account";

export function fakeAccounts({ clock, codes, sessions }) {
  const users = new Map();

  function mailCode({ input: { email } }) {
    const code = String(randomInt(10 ** (CODE_DIGITS - 1), 10 ** CODE_DIGITS));
    codes.set(email, { code, tries: 0, sentAt: clock.now() });
  }

  function startSession({ input: { email, code } }) {
    const sent = codes.get(email);
    const isAlive = sent && ++sent.tries <= MAX_CODE_TRIES && clock.now() - sent.sentAt < CODE_VALID_MIN * 60_000;
    if (!isAlive || sent.code !== code) throw wrongCode();
    codes.delete(email);
    const user = users.get(email) ?? { id: randomUUID(), email, ...DEFAULT_SETTINGS, createdAt: clock.now() };
    const token = randomUUID();
    users.set(email, user);
    sessions.set(token, user);
    return { token, user };
  }

  function endSessionsOf(user) {
    for (const [token, owner] of sessions) if (owner === user) sessions.delete(token);
  }

  function deleteAccount({ user }) {
    endSessionsOf(user);
    users.delete(user.email);
    user.isDeleted = true;
  }

  return [
    [requestCode, mailCode],
    [verifyCode, startSession],
    [signOut, ({ input, user, token }) => void (input.everywhere ? endSessionsOf(user) : sessions.delete(token))],
    [getMe, ({ user }) => user],
    [updateMe, ({ input, user }) => Object.assign(user, changeSettings(user, input))],
    [deleteMe, deleteAccount],
  ];
}
