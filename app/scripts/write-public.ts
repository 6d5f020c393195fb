import { writePublicFiles } from "./public-files";

writePublicFiles("public");
