import type { ActivitySummary } from "@gratweg/core/contract/activities";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "@/components/layout/row";
import { PhotoImage } from "@/components/photos/photo-image";
import { RouteSketch } from "@/components/saved-routes/list/route-sketch";
import { SPACE } from "@/constants/layout";
import { ActivityBadges } from "../activity-badges";

const HEIGHT = 168;

interface Props {
  activity: ActivitySummary;
}

/** The track on its relief, beside the first photo. */
export function CardPicture({ activity }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const [photoId] = activity.photoIds;
  return (
    <Row gap={SPACE.xs} style={styles.frame}>
      <View style={styles.track} onLayout={({ nativeEvent: { layout } }) => setWidth((known) => layout.width || known)}>
        {width > 0 && <RouteSketch line={activity.outline} size={HEIGHT} width={width} />}
        <Row gap={SPACE.xs} style={styles.badges}>
          <ActivityBadges activity={activity} />
        </Row>
      </View>
      {photoId && <PhotoImage photo={{ photoId, name: activity.name }} size="thumb" style={styles.photo} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { margin: SPACE.xs, marginTop: 0 },
  track: { flex: 3, height: HEIGHT, overflow: "hidden" },
  photo: { flex: 2, height: HEIGHT, borderRadius: 6 },
  badges: { position: "absolute", top: SPACE.sm, left: SPACE.sm },
});
