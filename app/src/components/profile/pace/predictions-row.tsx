import { listPastPredictions } from "@gratweg/core/contract/learned-pace";
import { typicalError } from "@gratweg/core/pace/learning/past-predictions";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/display/list-row";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useFormat } from "@/hooks/useFormat";

export function PredictionsRow(): ReactElement {
  const { t } = useTranslation("pace");
  const navigation = useNavigation();
  const format = useFormat();
  const predictions = useApiQuery(listPastPredictions, {}, { keep: true }).data?.items ?? [];
  const percent = format.number(100 * typicalError(predictions, "predictedMin"));

  return (
    <ListRow
      icon="bullseye-arrow"
      title={t("predictions.title")}
      subtitle={predictions.length > 0 ? t("predictions.gist", { percent }) : undefined}
      onPress={() => navigation.navigate("Predictions")}
    />
  );
}
