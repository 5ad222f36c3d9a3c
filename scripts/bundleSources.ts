import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

type SourceMap = { sources?: string[]; sections?: { map: SourceMap }[] };

const OUTPUT_DIRECTORIES = ["dist", "functions/lib"];
const NON_PRODUCTION_DIRECTORIES = ["dev", "test", "bench"];

function listSourceMapFiles(directory: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((fileName) => fileName.endsWith(".map"))
    .map((fileName) => path.join(directory, fileName));
}

function listSources({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap((section) => listSources(section.map))];
}

/** esbuild names a source relative to its map. Metro names it absolutely, or from the project root as "/src/…". */
function resolveSource(source: string, mapFile: string, rootDirectory: string): string {
  if (source.startsWith(".")) return path.resolve(path.dirname(mapFile), source);
  return source.startsWith(rootDirectory + path.sep) ? source : path.join(rootDirectory, source);
}

function listNonProductionSources(mapFile: string, rootDirectory: string): string[] {
  return listSources(JSON.parse(readFileSync(mapFile, "utf8")))
    .map((source) => path.relative(rootDirectory, resolveSource(source, mapFile, rootDirectory)))
    .filter((source) =>
      NON_PRODUCTION_DIRECTORIES.some((directory) => source.startsWith(directory + path.sep)),
    );
}

/** Returns a message for each non-production source in the build, and for an output with no source map. */
export function listBundleErrors(rootDirectory: string): string[] {
  return OUTPUT_DIRECTORIES.flatMap((outputDirectory) => {
    const mapFiles = listSourceMapFiles(path.join(rootDirectory, outputDirectory));
    if (mapFiles.length === 0) return [`${outputDirectory} has no source maps; run "npm run build" first`];
    return mapFiles.flatMap((mapFile) =>
      listNonProductionSources(mapFile, rootDirectory).map(
        (source) => `${path.relative(rootDirectory, mapFile)} includes ${source}`,
      ),
    );
  });
}
