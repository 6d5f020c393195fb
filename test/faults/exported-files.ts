import { withZip } from "@gratweg/backend/files/zip";

/** All that an account holds, by path in its export: JSON parsed, and any other file in base64. */
export async function exportedFiles({ http }) {
  const { body } = await http.get("/me/export").responseType("blob").expect(200);
  return withZip(body, async (members) => {
    const files = {};
    for (const { path, read } of members) {
      const content = await read();
      files[path] = path.endsWith(".json") ? JSON.parse(content) : content.toString("base64");
    }
    return files;
  });
}
