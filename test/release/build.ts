import { npm } from "./npm";

export default async function build() {
  await npm(["run", "build"]);
}
