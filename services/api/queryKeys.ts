/** The root key of each resource. Realtime events and uploads invalidate by these prefixes. */
export const QUERY_KEYS = {
  badges: ["badges"],
  coach: ["coach"],
  coupleProfile: ["coupleProfile"],
  entitlement: ["entitlement"],
  feedback: ["feedback"],
  history: ["history"],
  home: ["home"],
  inbox: ["inbox"],
  insights: ["insights"],
  notificationPermission: ["notificationPermission"],
  planOffers: ["planOffers"],
  questionBank: ["questionBank"],
  quizSession: ["quizSession"],
  recentSessions: ["recentSessions"],
} as const;

export type ResourceName = keyof typeof QUERY_KEYS;

export function isResourceQuery(
  query: { queryKey: readonly unknown[] },
  name: ResourceName,
): boolean {
  return query.queryKey[0] === QUERY_KEYS[name][0];
}

export function getQuizSessionKey(sessionId: string): string[] {
  return [...QUERY_KEYS.quizSession, sessionId];
}

export function getFeedbackKey(sessionId: string): string[] {
  return [...QUERY_KEYS.feedback, sessionId];
}
