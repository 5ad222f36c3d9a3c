import { listBundleErrors } from "./bundleSources";

const errors = listBundleErrors(process.cwd());
if (errors.length > 0) {
  console.error(errors.join("\n"));
  process.exitCode = 1;
} else {
  console.log("No production bundle includes a file from dev/, test/ or bench/.");
}
