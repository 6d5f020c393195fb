import { setStringAsync } from "expo-clipboard";
import { Platform, Share } from "react-native";
import { shareFile, type OutgoingFile } from "./local-files";

export interface Sharing {
  /** The share sheet on a phone, a download in a browser. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** A browser copies the link, and the caller then says so. */
  shareLink(link: { url: string; title: string }): Promise<"offered" | "copied">;
}

export const deviceSharing: Sharing = {
  shareFile,
  async shareLink({ url, title }) {
    if (Platform.OS === "web") {
      if (await setStringAsync(url)) return "copied";
      throw new Error("The browser refused the clipboard.");
    }
    // Android's sheet ignores `url`.
    await Share.share(Platform.OS === "ios" ? { url } : { title, message: url }, { subject: title });
    return "offered";
  },
};
