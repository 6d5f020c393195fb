import { writePublicFiles } from "./public-files";

writePublicFiles(process.cwd());
