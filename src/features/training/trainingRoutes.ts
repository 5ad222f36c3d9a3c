/** The paths that only the training screens open. */
export const trainingRoutes = {
  assignment: (dogId: string, assignmentId: string) => `/dogs/${dogId}/assignments/${assignmentId}`,
  printPlan: (dogId: string) => `/dogs/${dogId}/print`,
  /** With `dogId`, the form starts from that dog's plan. */
  newProgram: (dogId?: string) => `/programs/new${dogId ? `?dogId=${dogId}` : ""}`,
  program: (programId: string) => `/programs/${programId}`,
} as const;
