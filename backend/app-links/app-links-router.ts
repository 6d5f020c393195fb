import { getAndroidAppLinks, getAppleAppLinks } from "@gratweg/core/contract/app-links";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";

export function appLinksRouter({ config }: ServerContext): Handler[] {
  const { IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERTIFICATES } = config;
  return [
    handle(getAppleAppLinks, () => ({
      applinks: { details: IOS_APP_ID ? [{ appIDs: [IOS_APP_ID], components: [{ "/": "/app/*" }] }] : [] },
    })),
    handle(getAndroidAppLinks, () => {
      if (!ANDROID_CERTIFICATES) return [];
      const target = {
        namespace: "android_app",
        package_name: ANDROID_PACKAGE,
        sha256_cert_fingerprints: ANDROID_CERTIFICATES,
      };
      return [{ relation: ["delegate_permission/common.handle_all_urls"], target }];
    }),
  ];
}
