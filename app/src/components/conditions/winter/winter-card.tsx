import { dangerAt } from "@gratweg/core/conditions/avalanche";
import { useNavigation } from "@react-navigation/native";
import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { winterPickAtom, type WinterPick } from "@/atoms/conditions-atom";
import { Button } from "@/components/buttons/button";
import { IconButton } from "@/components/buttons/icon-button";
import { FloatingCard } from "@/components/map/floating-card";
import { OfflineLabel } from "@/components/status/offline-label";
import { SPACE } from "@/constants/layout";
import { useAvalancheRegions, useWinterFeatures } from "@/hooks/conditions/useWinterMap";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { useNow } from "@/hooks/useNow";
import { RegionRow } from "../avalanche/region-row";
import { FeatureRow } from "./feature-row";

/** The Map tab's card for the run, lift, trail or avalanche region that was tapped. */
export function WinterCard(): ReactElement | null {
  const [pick, setPick] = useAtom(winterPickAtom);
  return pick && <PickedCard pick={pick} onClose={() => setPick(null)} />;
}

function PickedCard({ pick: { id, point }, onClose }: { pick: WinterPick; onClose: () => void }): ReactElement | null {
  const { t } = useTranslation(["conditions", "places", "common"]);
  const navigation = useNavigation();
  const { add } = useDraftEdits();
  const now = useNow();
  const [features, regions] = [useWinterFeatures(), useAvalancheRegions()];
  const feature = features.data?.items.find((each) => each.id === id);
  const region = regions.data?.items.find((each) => each.id === id);
  if (!feature && !region) return null;
  const close = <IconButton icon="close" label={t("common:close")} onPress={onClose} />;

  return (
    <FloatingCard role="region" aria-label={t("winter.card")}>
      {feature && <FeatureRow feature={feature} action={close} />}
      {region && (
        <RegionRow
          name={region.name}
          danger={dangerAt(region.bulletins, now)}
          action={close}
          onOpen={() => navigation.navigate("Bulletin", { id })}
        />
      )}
      <View style={styles.body}>
        <OfflineLabel query={feature ? features : regions} />
        <Button kind="secondary" label={t("places:detail.startHere")} onPress={() => add(point)} />
      </View>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({ body: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md } });
