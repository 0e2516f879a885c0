import type { SessionDetails } from "@/services/api/generated/types.gen";

import { sendApiRequest, type TestUser } from "./TestUser";

export function ageSession(session: SessionDetails, dayCount: number) {
  return sendApiRequest("POST", `/dev/sessions/${session.id}/age`, { hours: dayCount * 24 });
}

/** Starts a session, and answers all of `user`'s cards: four with A and six with B. */
export async function playSession(user: TestUser, mode: "solo" | "couple" | "guess", slug: string) {
  return user.answerSession(await user.startSession(mode, slug), "AAAABBBBBB");
}

/** Answers the session as `partner`, agreeing with its first `matchCount` answers only. */
export function completeSession(partner: TestUser, session: SessionDetails, matchCount: number) {
  const oppositeChoices = { A: "B", B: "A" };
  const choices = session.myAnswers.map(({ choice }, index) =>
    index < matchCount ? choice : oppositeChoices[choice],
  );
  return partner.answerSession(session, choices.join(""));
}
