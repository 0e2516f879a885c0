import type { Home } from "@/services/api/generated/types.gen";
import { listQueuedSessions, type Upload } from "@/services/uploads/uploadQueue";

/** Returns `home` as it will be once `uploads` are sent. */
export function applyUploadsToHome(home: Home, uploads: ReadonlyMap<string, Upload>): Home {
  const sessionIds = listQueuedSessions(uploads)
    .filter(({ mode, hasFinished }) => mode !== "solo" && hasFinished)
    .map(({ id }) => id);
  // Each answer to a shared session changes `uploads`, and a new object would render every screen again.
  if (sessionIds.length === 0) return home;

  const yourTurnSessions = home.yourTurnSessions.filter(({ id }) => !sessionIds.includes(id));
  // Home lists only the first sessions that it counts, so an unlisted id is taken to be one of the rest.
  const yourTurnCount = Math.max(home.yourTurnCount - sessionIds.length, yourTurnSessions.length);

  let { daily } = home;
  if (daily?.status === "yourTurn" && daily.sessionId && sessionIds.includes(daily.sessionId))
    daily = { ...daily, status: "waiting" };
  return { ...home, yourTurnSessions, yourTurnCount, daily };
}

export function applyPremiumLapse(home: Home): Home {
  return { ...home, me: { ...home.me, isPremium: false, premiumUntil: null }, unseenBadges: [] };
}

/** The streak stays, because the previous day's session can still be finished. */
export function applyDayChange(home: Home): Home {
  return {
    ...home,
    daily: home.daily && {
      ...home.daily,
      sessionId: null,
      status: "yourTurn",
      partnerHasFinished: false,
      matchPercent: null,
    },
  };
}
