import { deleteMe, getMe, requestCode, signOut, updateMe, verifyCode } from "@gratweg/core/contract/account";
import { getSharedRoute, listRoutes, saveRoute } from "@gratweg/core/contract/saved-routes";
import { expect, test } from "vitest";
import { madeRoute } from "../support/made-routes";
import { newEmail } from "../support/sign-in";

export function accountCases({ visitor, signIn, refusalOf, mailedCode }) {
  test("a mailed code signs in once", async () => {
    const email = newEmail();
    expect(await refusalOf(visitor(requestCode, { email: "vreni" }))).toBe("400 invalid_input");
    await visitor(requestCode, { email: email.toUpperCase() });
    const code = await mailedCode(email);
    expect((await visitor(verifyCode, { email, code })).user).toMatchObject({ email, flatSpeedKmh: 4.5 });
    expect(await refusalOf(visitor(verifyCode, { email, code }))).toBe("400 wrong_code");
  });

  test("settings reach the user's other devices, until they are signed out", async () => {
    const email = newEmail();
    const [phone, tablet] = [await signIn(email), await signIn(email)];
    await phone(updateMe, { climbRateMh: 420 });
    expect(await tablet(getMe)).toMatchObject({ climbRateMh: 420, climbSource: "manual" });
    await phone(signOut, { everywhere: true });
    for (const device of [phone, tablet, visitor]) expect(await refusalOf(device(getMe))).toBe("401 sign_in_needed");
  });

  test("a deleted account starts empty, and its links are dead", async () => {
    const email = newEmail();
    const before = await signIn(email);
    const { shareToken: token } = await before(saveRoute, madeRoute({ visibility: "public" }));
    await before(deleteMe);
    expect(await refusalOf(before(listRoutes))).toBe("401 sign_in_needed");
    expect(await refusalOf(visitor(getSharedRoute, { token }))).toBe("404 not_found");
    const after = await signIn(email);
    expect(await after(listRoutes)).toEqual({ items: [] });
  });
}
