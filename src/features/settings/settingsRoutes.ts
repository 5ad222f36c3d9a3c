export const settingsRoutes = {
  profile: "/settings/profile",
  subscription: "/settings/subscription",
  exportData: "/settings/export",
  /** Public, because its web address is the deletion page that Google Play requires. */
  deleteAccount: "/delete-account",
} as const;
