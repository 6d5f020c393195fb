import { fileNameFor } from "@gratweg/core/text/file-name";
import { toByteArray } from "base64-js";
import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/buttons/button";
import { LoadFailure } from "@/components/status/load-failure";
import { Skeleton } from "@/components/status/skeleton";
import { SlowCall } from "@/components/status/slow-call";
import { RADIUS, SPACE } from "@/constants/layout";
import { useOwnTiming } from "@/hooks/saved-routes/useOwnTiming";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";
import { PICTURE } from "../picture/picture-layout";
import { PictureMaker } from "../picture/picture-maker";
import type { RouteProps } from "../route-props";

const PREVIEW_WIDTH = 256;
const PREVIEW_HEIGHT = (PREVIEW_WIDTH * PICTURE.height) / PICTURE.width;

export function PictureCard({ route }: RouteProps): ReactElement {
  const { t } = useTranslation("routes");
  const { sharing } = useServices();
  const { showError } = useSnackbar();
  const timed = useOwnTiming(route);
  const [picture, setPicture] = useState("");
  const [error, setError] = useState<unknown>(null);
  const [attempt, setAttempt] = useState(0);

  function share(): void {
    const content = toByteArray(picture);
    sharing.shareFile({ name: fileNameFor(route.name, "jpg"), type: "image/jpeg", content }).catch(showError);
  }

  if (error) return <LoadFailure compact error={error} onRetry={() => setError(null)} />;
  return (
    <View style={styles.card}>
      {picture ? (
        <Image
          source={{ uri: `data:image/jpeg;base64,${picture}` }}
          accessibilityLabel={t("picture.label")}
          cachePolicy="none"
          style={styles.preview}
        />
      ) : (
        <>
          <Skeleton height={PREVIEW_HEIGHT} />
          <PictureMaker key={attempt} route={timed} onMade={setPicture} onError={setError} />
          <SlowCall onRetry={() => setAttempt(attempt + 1)} />
        </>
      )}
      <Button icon="image-outline" label={t("picture.share")} busy={!picture} onPress={share} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: "center", width: PREVIEW_WIDTH, gap: SPACE.sm },
  preview: { height: PREVIEW_HEIGHT, borderRadius: RADIUS },
});
