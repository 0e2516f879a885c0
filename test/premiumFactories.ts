import type { BadgeProgress, Entitlement } from "@/services/api/generated/types.gen";

/** An active yearly App Store subscription by default. */
export function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    isPremium: true,
    isPaidByPartner: false,
    store: "app_store",
    plan: "yearly",
    status: "active",
    periodEnd: new Date(2027, 2, 14, 12).toISOString(),
    ...overrides,
  };
}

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
