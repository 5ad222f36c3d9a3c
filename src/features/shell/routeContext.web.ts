import { createLazyRoute } from "./createLazyRoute";

// The layouts, the start route and Today are in the first bundle, and every other route is a chunk of its own.
// Metro evaluates these arguments at build time, so they have to be literals.
const startupContext = require.context("../../../app", true, /(_layout|\(account\)\/index|today)\.tsx$/);
const lazyContext = require.context(
  "../../../app",
  true,
  /^(?!.*(_layout|\(account\)\/index|today)\.tsx$).*\.tsx$/,
  "lazy",
);

const routeModules = new Map<string, unknown>([
  ...startupContext.keys().map((id) => [id, startupContext(id)] as const),
  ...lazyContext.keys().map((id) => [id, { default: createLazyRoute(() => lazyContext(id)) }] as const),
]);

export const routeContext: typeof startupContext = Object.assign(
  <Module>(id: string) => routeModules.get(id) as Module,
  {
    id: "routes",
    keys: () => [...routeModules.keys()],
    resolve: (id: string) => id,
  },
);
