import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "./dialog";

interface Props {
  /** The screen holds something that is not saved. */
  when: boolean;
}

/** Asks before the screen is left, however that is done. */
export function DiscardGuard({ when }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  return (
    leaving && (
      <Dialog
        title={t("discard.title")}
        dismissLabel={t("discard.stay")}
        confirm={{ kind: "danger", label: t("discard.confirm"), onPress: () => navigation.dispatch(leaving) }}
        onDismiss={() => setLeaving(null)}
      />
    )
  );
}
