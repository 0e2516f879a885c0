/** The id of the quiz session that `route` shows, if any. */
export function getRouteSessionId(route: { params?: object } | undefined): string | undefined {
  const params = route?.params;
  return params && "sessionId" in params && typeof params.sessionId === "string"
    ? params.sessionId
    : undefined;
}
