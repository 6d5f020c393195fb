import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOpenSignIn } from "@/hooks/account/useOpenSignIn";
import { useSession } from "@/hooks/account/useSession";
import type { IconName } from "../display/icon";
import { EmptyNotice } from "../status/empty-notice";

interface Props {
  icon?: IconName;
  /** Such as "Sign in to keep a summit log". */
  reason: string;
  children: ReactNode;
}

/** Shows its children to a user, and to a visitor the way to become one. */
export function SignInGate({ icon = "account-outline", reason, children }: Props): ReactNode {
  const { t } = useTranslation("account");
  const openSignIn = useOpenSignIn(reason);
  if (useSession()) return children;
  return (
    <EmptyNotice icon={icon} title={reason} message={t("free")} action={{ label: t("signIn"), onPress: openSignIn }} />
  );
}
