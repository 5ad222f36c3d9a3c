import { createServer } from "node:http";
import sirv from "sirv";
import { LOOPBACK_HOST, PORTS } from "../../dev/ports";

const ONE_YEAR_SECONDS = 365 * 24 * 60 * 60;

/** Serves an Expo web export as a static host would: files are cached, and any other path gets index.html. */
export function serveWebBuild(directory: string, port: number) {
  const handler = sirv(directory, {
    single: true,
    dotfiles: true,
    maxAge: ONE_YEAR_SECONDS,
    immutable: true,
  });
  return createServer(handler).listen(port, LOOPBACK_HOST).unref();
}

/** Playwright's global setup. */
export default function serveTestApp() {
  serveWebBuild("dev/.build/web", PORTS.test.app);
}
