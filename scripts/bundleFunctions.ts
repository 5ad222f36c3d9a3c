import path from "node:path";
import { build } from "esbuild";

/** Bundles `entryFile` to `lib/index.js` in `packageDirectory`. The runtime installs the two server SDKs. */
export async function bundleFunctions(entryFile: string, packageDirectory: string): Promise<void> {
  await build({
    entryPoints: [entryFile],
    outfile: path.join(packageDirectory, "lib/index.js"),
    bundle: true,
    platform: "node",
    format: "cjs",
    target: "node20",
    sourcemap: true,
    external: ["firebase-admin", "firebase-functions"],
    tsconfig: "tsconfig.json",
    logLevel: "error",
  });
}
