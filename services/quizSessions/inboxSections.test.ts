import { buildSession } from "@/test/factories";
import { buildInboxItem } from "@/test/listFactories";

import { groupInboxItems } from "./inboxSections";

it("keeps the later copy of a session that is on two pages", () => {
  const items = [buildInboxItem({ group: "waiting" }), buildInboxItem({ group: "results" })];
  expect(groupInboxItems(items, new Map())).toMatchObject([{ key: "results" }]);
});

it("keeps a session with a partial set of queued answers in the user's turn", () => {
  const upload = {
    kind: "answers",
    sessionId: "session",
    session: buildSession({ mode: "couple" }, "A"),
  };
  const uploads = new Map([["session.answers", upload]]);
  expect(groupInboxItems([buildInboxItem()], uploads)).toMatchObject([{ key: "yourTurn" }]);
});
