import { useAtomValue, useStore } from "jotai";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { signInRequestAtom, tokenAtom } from "@/atoms/account/session-atom";
import { useSession } from "@/hooks/account/useSession";
import { useGoBack } from "@/hooks/useGoBack";
import { Screen } from "../layout/screen";
import { CodeForm } from "./code-form";
import { EmailForm } from "./email-form";

export function SignInScreen(): ReactElement {
  const { t } = useTranslation("account");
  const store = useStore();
  const goBack = useGoBack();
  const session = useSession();
  const isSignedIn = useAtomValue(tokenAtom) !== null;
  const [{ email, isSent }, setStep] = useState({ email: session?.email ?? "", isSent: false });

  useEffect(() => {
    if (isSignedIn) goBack();
  }, [isSignedIn, goBack]);

  // What the user was doing goes on only when this screen has gone, since it may open a screen or dialog of its own.
  useEffect(
    () => () => {
      const request = store.get(signInRequestAtom);
      store.set(signInRequestAtom, null);
      if (store.get(tokenAtom)) request?.resume?.();
    },
    [store],
  );

  return (
    <Screen title={t("signIn")}>
      {isSent ? (
        <CodeForm email={email} onChangeEmail={() => setStep({ email, isSent: false })} />
      ) : (
        <EmailForm email={email} onSent={(sentTo) => setStep({ email: sentTo, isSent: true })} />
      )}
    </Screen>
  );
}
