import { GPX_MEDIA_TYPE } from "@gratweg/core/contract/saved-routes";
import { writeGpx, type GpxSource } from "@gratweg/core/gpx/write-gpx";
import { fileNameFor } from "@gratweg/core/text/file-name";
import { useServices } from "../useServices";
import { useSnackbar } from "../useSnackbar";

export function useExportGpx(): (source: GpxSource) => void {
  const { sharing } = useServices();
  const { showError } = useSnackbar();
  return (source) => {
    sharing
      .shareFile({ name: fileNameFor(source.name, "gpx"), type: GPX_MEDIA_TYPE, content: writeGpx(source) })
      .catch(showError);
  };
}
