import type { Language } from "@/constants/languages";
import type {
  BankTrait,
  FallbackFeedbackUpload,
  FeedbackBody,
  FeedbackSection,
} from "@/services/api/generated/types.gen";
import { i18n } from "@/services/i18n";
import {
  getScoreKind,
  listAnsweredQuestions,
  type QuizSession,
} from "@/services/quizSessions/quizSession";

const MAX_AXIS_COUNT = 3;

interface TraitTally {
  trait: BankTrait;
  highCount: number;
  lowCount: number;
}

/** The traits with the most answers. A guess is not the user's own view, so it has none. */
function tallyTraits(session: QuizSession, traits: BankTrait[]): TraitTally[] {
  if (session.isGuesser) return [];
  const answers = listAnsweredQuestions(session);
  const countAnswers = (tally: TraitTally): number => tally.highCount + tally.lowCount;
  return traits
    .map((trait) => {
      const traitAnswers = answers.filter(({ question }) => question.traitTag === trait.tag);
      const highCount = traitAnswers.filter(
        ({ question, choice }) => choice === question.highPoleChoice,
      ).length;
      return { trait, highCount, lowCount: traitAnswers.length - highCount };
    })
    .filter((tally) => countAnswers(tally) > 0)
    .sort((first, second) => countAnswers(second) - countAnswers(first))
    .slice(0, MAX_AXIS_COUNT);
}

function describeTrait({ trait, highCount, lowCount }: TraitTally, language: Language): string {
  const t = i18n.getFixedT(language);
  if (highCount === lowCount)
    return t("feedback.fallback.balanced", { trait: trait.name[language] });
  return t("feedback.fallback.leaning", {
    trait: trait.name[language],
    pole: (highCount > lowCount ? trait.highPole : trait.lowPole)[language],
    count: Math.max(highCount, lowCount),
    total: highCount + lowCount,
  });
}

function composeBody(
  session: QuizSession,
  tallies: TraitTally[],
  language: Language,
): FeedbackBody {
  const t = i18n.getFixedT(language);
  const { quiz, result, questionCount: total } = session;
  const sections: FeedbackSection[] = [];

  if (tallies.length > 0) {
    const body = tallies.map((tally) => describeTrait(tally, language)).join("\n\n");
    sections.push({ kind: "traits", title: t("feedback.fallback.traitsTitle"), body });
  }
  sections.push({
    kind: "accepted",
    title: t(
      session.isGuesser ? "feedback.fallback.guessTallyTitle" : "feedback.fallback.tallyTitle",
    ),
    body: [
      t("feedback.fallback.tally", {
        label: quiz.labelB[language],
        count: session.choiceBCount,
        total,
      }),
      t("feedback.fallback.tally", {
        label: quiz.labelA[language],
        count: session.choiceACount,
        total,
      }),
    ].join("\n"),
  });
  if (result) {
    const { matchCount, questionCount } = result;
    const body = t(`result.${getScoreKind(session)}.summary`, { matchCount, questionCount });
    sections.push({ kind: "matches", title: t("feedback.fallback.togetherTitle"), body });
  }

  const axes = tallies.map(({ trait, highCount, lowCount }) => ({
    traitTag: trait.tag,
    name: trait.name[language],
    lowPole: trait.lowPole[language],
    highPole: trait.highPole[language],
    position: highCount / (highCount + lowCount),
  }));
  return { headline: t("feedback.fallback.headline"), axes, sections, answers: [] };
}

/** Feedback from trait names and counts alone, for when the server cannot be reached. */
export function composeFallbackFeedback(
  session: QuizSession,
  traits: BankTrait[],
): FallbackFeedbackUpload {
  const tallies = tallyTraits(session, traits);
  return { en: composeBody(session, tallies, "en"), tr: composeBody(session, tallies, "tr") };
}
