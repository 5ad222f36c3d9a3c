/** The paths that only the plan and profile screens open. */
export const planRoutes = {
  editDogProfile: (dogId: string) => `/dogs/${dogId}/edit-profile`,
  freeTime: (dogId: string) => `/dogs/${dogId}/free-time`,
} as const;
