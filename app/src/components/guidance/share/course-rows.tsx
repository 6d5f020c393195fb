import { useStore } from "jotai";
import type { ReactElement } from "react";
import { loadGuide } from "@/atoms/guidance/route-guides";
import type { IconName } from "@/components/display/icon";
import { ListRow } from "@/components/display/list-row";
import type { NamedPlanProps } from "@/components/saved-routes/route-props";
import { useWording } from "@/hooks/guidance/useWording";
import { useOwnTiming } from "@/hooks/saved-routes/useOwnTiming";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";
import { courseFile, type CourseFormat } from "@/utils/guidance/course-file";

function courseRow(format: CourseFormat, icon: IconName): (props: NamedPlanProps) => ReactElement {
  return function CourseRow({ route }: NamedPlanProps): ReactElement {
    const wording = useWording();
    const store = useStore();
    const { clock, sharing } = useServices();
    const { showError } = useSnackbar();
    const plan = useOwnTiming(route);

    async function send(): Promise<void> {
      const guide = await loadGuide(store, route);
      await sharing.shareFile(courseFile({ plan, guide, name: route.name }, format, wording, clock.now()));
    }

    return (
      <ListRow
        icon={icon}
        title={wording.t(`course.${format}`)}
        subtitle={wording.t(`course.${format}Hint`)}
        chevron={false}
        onPress={() => void send().catch(showError)}
      />
    );
  };
}

export const COURSE_ROWS = [courseRow("fit", "speedometer"), courseRow("tcx", "file-code-outline")];
