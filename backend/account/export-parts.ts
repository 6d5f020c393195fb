import { exportRoutes } from "../saved-routes/export-routes";
import { exportAccount, type ExportPart } from "./data-export";

/** Every domain that stores user data has a part here. */
export const exportParts: ExportPart[] = [exportAccount, exportRoutes];
