import { act } from "@testing-library/react-native";

import { findLocalSession } from "@/services/quizSessions/localSessions";
import { buildSession } from "@/test/factories";
import { renderAppHook } from "@/test/renderAppHook";

import { useSessionAnswers } from "./useSessionAnswers";

const SESSION_AT_LAST_CARD = buildSession({ mode: "couple" }, "AA");

it.each([
  ["another answer", ({ addAnswer }) => addAnswer("question-3", "A")],
  ["Undo", ({ undoAnswer }) => undoAnswer()],
])(
  "keeps the last answer locked against %s before the next render",
  async (_name, sendSecondInput) => {
    const { getResult, userData } = await renderAppHook(() =>
      useSessionAnswers(SESSION_AT_LAST_CARD),
    );
    const sessionAnswers = getResult();
    await act(() => {
      sessionAnswers.addAnswer("question-3", "B");
      sendSecondInput(sessionAnswers);
    });
    expect(findLocalSession(userData, "session").myAnswers.map(({ choice }) => choice)).toEqual([
      "A",
      "A",
      "B",
    ]);
  },
);
