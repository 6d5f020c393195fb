import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { describeError } from "@/utils/describe-error";
import { Line } from "./line";
import { COLORS } from "./look";
import { Pill } from "./pill";

interface Props {
  query?: { error: Error | null; isFetching: boolean; refetch(): unknown };
}

/** In the place of an answer that has not come. */
export function Waiting({ query }: Props): ReactElement {
  const { t } = useTranslation();
  if (!query?.error) return <ActivityIndicator aria-label={t("loading")} size="large" color={COLORS.primary} />;
  return (
    <>
      <Line role="alert">{describeError(query.error)}</Line>
      <Pill label={t("retry")} busy={query.isFetching} onPress={() => void query.refetch()} />
    </>
  );
}
