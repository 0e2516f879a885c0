import type { BadgeProgress } from "@/services/api/generated/types.gen";

export function buildBadge(name: string, overrides: Partial<BadgeProgress> = {}): BadgeProgress {
  return {
    code: name.toLowerCase(),
    name: { en: name, tr: name },
    description: { en: `About ${name}`, tr: `${name} hakkında` },
    icon: "heart",
    color: "rose",
    progress: 0,
    threshold: 1,
    unlockedAt: null,
    ...overrides,
  };
}
