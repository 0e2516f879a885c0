import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/Card";

import { ExplanationRow } from "./ExplanationRow";

const BENEFITS = [
  { name: "compare", icon: "albums" },
  { name: "guess", icon: "sparkles" },
  { name: "privacy", icon: "lock-closed" },
] as const;

/** What linking shares, and what it does not. */
export function LinkBenefitsCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {BENEFITS.map(({ name, icon }) => (
        <ExplanationRow
          key={name}
          icon={icon}
          title={t(`invitation.benefits.${name}.title`)}
          message={t(`invitation.benefits.${name}.message`)}
        />
      ))}
    </Card>
  );
}
