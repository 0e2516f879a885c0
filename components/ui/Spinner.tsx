import { Spinner as GluestackSpinner } from "@gluestack-ui/themed";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePalette } from "@/hooks/usePalette";

export function Spinner({ color }: { color?: string }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return <GluestackSpinner aria-label={t("common.loading")} color={color ?? palette.primary} />;
}
