// "lazy" gives each route a chunk of its own. Metro needs the literal, so this cannot be a run-time choice.
export const routeContext = require.context("../../../app", true, /\.tsx$/, "lazy");
