/** A browser test receives pushes only after it sets this localStorage key, because a toast can cover a control. */
export const PUSH_OPT_IN_KEY = "treatpouch:test:push";
