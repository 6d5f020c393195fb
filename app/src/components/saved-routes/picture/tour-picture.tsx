import type { SharedRoute } from "@gratweg/core/contract/saved-routes";
import { isOnFoot } from "@gratweg/core/pace/pace";
import { Image } from "expo-image";
import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";
import { drawLogo } from "@/assets/logo";
import { Row } from "@/components/layout/row";
import { BRAND, DARK_THEME } from "@/constants/theme";
import { PictureFigures } from "./picture-figures";
import { MAP_HEIGHT, PICTURE, points } from "./picture-layout";
import { PictureRidge } from "./picture-ridge";
import { PictureText } from "./picture-text";

/** The size at which a name of up to so many characters fits. */
const NAME_SIZES = [
  { upTo: 18, size: 26 },
  { upTo: 24, size: 22 },
  { upTo: 48, size: 18 },
  { upTo: 70, size: 15 },
  { upTo: Infinity, size: 12 },
];

interface Props {
  ref: Ref<View>;
  route: SharedRoute;
  mapUri: string;
  isSample: boolean;
  onMapShown: () => void;
}

export function TourPicture({ ref, route, mapUri, isSample, onMapShown }: Props): ReactElement {
  const { t } = useTranslation(["planner", "common"]);
  const { name, profile, maxGrade, ungradedM } = route;
  const knownGrade = ungradedM > 0 ? t("common:grade.atLeast", { grade: maxGrade }) : maxGrade;
  const grade = isOnFoot(profile) && (maxGrade ? knownGrade : t("common:grade.ungraded"));

  return (
    <View ref={ref} collapsable={false} style={styles.picture}>
      <Image source={{ uri: mapUri }} cachePolicy="none" loading="eager" onDisplay={onMapShown} style={styles.map} />
      <Row gap={points(6)} style={styles.brand}>
        <SvgXml xml={drawLogo({ scale: 1 })} width={points(20)} height={points(20)} />
        <PictureText size={12}>Gratweg</PictureText>
      </Row>
      <PictureRidge line={route.geometry} stretches={route.stretches} />
      <View style={styles.panel}>
        <View style={styles.title}>
          <PictureText size={9.5} color={BRAND.yellow} style={styles.kind}>
            {[t(`profile.${profile}`), grade].filter(Boolean).join(" · ").toUpperCase()}
          </PictureText>
          <PictureText size={NAME_SIZES.find(({ upTo }) => name.length <= upTo)!.size}>{name}</PictureText>
        </View>
        <PictureFigures plan={route} />
        <PictureText size={6.5} font="medium" color={DARK_THEME.colors.primary}>
          {isSample ? t("map.sample") : "© OpenStreetMap contributors"}
        </PictureText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: points(PICTURE.width),
    height: points(PICTURE.height),
    backgroundColor: BRAND.spruce,
    overflow: "hidden",
  },
  map: { height: points(MAP_HEIGHT) },
  brand: {
    position: "absolute",
    left: points(PICTURE.margin),
    paddingHorizontal: points(9),
    paddingVertical: points(6),
    borderBottomLeftRadius: points(6),
    borderBottomRightRadius: points(6),
    backgroundColor: BRAND.spruce,
  },
  panel: { flex: 1, gap: points(10), paddingHorizontal: points(PICTURE.margin), paddingBottom: points(10) },
  title: { flex: 1, justifyContent: "center", gap: points(2) },
  kind: { letterSpacing: points(0.8) },
});
