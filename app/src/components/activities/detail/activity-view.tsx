import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Card } from "@/components/layout/card";
import { renderEach } from "@/components/layout/render-each";
import { screenContent } from "@/components/layout/screen";
import { SPACE } from "@/constants/layout";
import { useCourse } from "@/hooks/activities/useCourse";
import { ActivityMap } from "./activity-map";
import { ActivityOverview } from "./activity-overview";
import { isOwn, type ActivityProps } from "./activity-props";
import { ACTIVITY_SECTIONS, OWNER_SECTIONS } from "./activity-sections";

export function ActivityView({ activity }: Pick<ActivityProps, "activity">): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const course = useCourse(activity);
  const [isMapLarge, setMapLarge] = useState(false);
  const map = (
    <ActivityMap activity={activity} course={course} isLarge={isMapLarge} onResize={() => setMapLarge(!isMapLarge)} />
  );
  if (isMapLarge) return map;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[screenContent, { paddingBottom: SPACE.lg + bottom }]}>
      <Card rows>
        {course.track.length > 1 && <View style={styles.map}>{map}</View>}
        <ActivityOverview activity={activity} />
      </Card>
      {renderEach(ACTIVITY_SECTIONS, { activity, course })}
      {isOwn(activity) && renderEach(OWNER_SECTIONS, { activity })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ map: { height: 264 } });
