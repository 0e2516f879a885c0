import { randomUUID } from "node:crypto";

import { API_URL } from "@/playwright.config";
import type { Choice, SessionDetails } from "@/services/api/generated/types.gen";
import type { Credentials } from "@/services/auth/credentialStorage";

interface TestUserOptions {
  email?: string;
  displayName?: string;
  isPremium?: boolean;
}

export function createEmailAddress() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function sendApiRequest(method: string, path: string, body?: object, token?: string) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      "Content-Type": "application/json",
      Authorization: `Bearer ${token}`,
      Connection: "close",
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

/** A user on the test server who has finished first run. Acts through the API, for test set-up. */
export class TestUser {
  private constructor(
    readonly email: string,
    readonly credentials: Credentials,
  ) {}

  static async create(options: TestUserOptions = {}) {
    const email = options.email ?? createEmailAddress();
    return new TestUser(
      email,
      await sendApiRequest("POST", "/dev/login", { email, displayName: "Maya", ...options }),
    );
  }

  sendRequest(method: string, path: string, body?: object) {
    return sendApiRequest(method, path, body, this.credentials.accessToken);
  }

  async linkWith(partner: TestUser) {
    const { code } = await this.sendRequest("POST", "/invitations");
    await partner.sendRequest("POST", `/invitations/${code}/accept`);
  }

  async markBadgesSeen() {
    const { me, couple } = await this.sendRequest("GET", "/home");
    if (!me.isPremium || !couple) return;
    // Unlike Home, this route evaluates the badges before it responds.
    const { items } = await this.sendRequest("GET", "/badges");
    const codes = items.filter(({ unlockedAt }) => unlockedAt).map(({ code }) => code);
    await this.sendRequest("POST", "/badges/seen", { codes });
  }

  async startSession(mode: "solo" | "couple" | "guess", slug = "trust"): Promise<SessionDetails> {
    const { quizzes } = await this.sendRequest("GET", "/quizzes");
    const quiz = quizzes.find((candidate) => candidate.slug === slug);
    const questionIds =
      mode === "solo" ? quiz.questions.slice(0, 10).map(({ id }) => id) : undefined;
    return this.sendRequest("POST", "/sessions", {
      id: randomUUID(),
      quizId: quiz.id,
      mode,
      questionIds,
    });
  }

  /** `choices` has one letter per card, such as "AABBA". */
  answerSession(session: SessionDetails, choices: string): Promise<SessionDetails> {
    const answers = Array.from(choices, (choice, index) => ({
      questionId: session.questionIds[index],
      choice: choice as Choice,
    }));
    return this.sendRequest("PUT", `/sessions/${session.id}/answers`, { answers });
  }
}

/** Creates Maya and Deniz, linked. `options` apply to Maya. */
export async function createCouple(options: TestUserOptions = {}) {
  const maya = await TestUser.create(options);
  const deniz = await TestUser.create({ displayName: "Deniz" });
  await maya.linkWith(deniz);
  return { maya, deniz };
}
