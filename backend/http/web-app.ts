import { extname } from "node:path";
import { Router } from "express";
import serveCompressed from "express-static-gzip";
import { contentSecurityPolicy } from "helmet";

// Expo puts a hash of the content in these files' names.
const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.[\w.]+$/;

/** Serves the exported web app. An address that names no file is one of the app's own links. */
export function serveWebApp(directory: string): Router {
  return Router()
    .use(
      contentSecurityPolicy({
        directives: {
          connectSrc: ["'self'", "blob:", "data:"],
          imgSrc: ["'self'", "blob:", "data:"],
          workerSrc: ["'self'", "blob:"],
          // TLS ends at the proxy, and a trial on a home network has none.
          upgradeInsecureRequests: null,
        },
      }),
      serveCompressed(directory, {
        enableBrotli: true,
        orderPreference: ["br"],
        serveStatic: {
          setHeaders: (response, path) => {
            if (HASHED_FILE.test(path)) response.setHeader("Cache-Control", "public, max-age=31536000, immutable");
          },
        },
      }),
    )
    .get("/{*link}", (request, response, next) => {
      if (extname(request.path) && !request.headers.accept?.includes("text/html")) next();
      else response.sendFile("index.html", { root: directory });
    });
}
