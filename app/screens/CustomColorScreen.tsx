import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { StackScreenProps } from "@/app/navigation/routes";
import { ColorSliders } from "@/components/settings/ColorSliders";
import { ColorSuggestions } from "@/components/settings/ColorSuggestions";
import { ThemePreview } from "@/components/settings/ThemePreview";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { ScreenFooter } from "@/components/ui/ScreenFooter";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScreenScrollView } from "@/components/ui/ScreenScrollView";
import { Text } from "@/components/ui/Text";
import { DEFAULT_CUSTOM_COLOR } from "@/constants/customColors";
import { useHome } from "@/hooks/useHome";
import { PaletteContext } from "@/hooks/usePalette";
import { useSelectTheme, useThemeChoice } from "@/hooks/useThemeChoice";
import { deriveCustomPalette } from "@/lib/palette";

export function CustomColorScreen({ navigation }: StackScreenProps<"CustomColor">): ReactNode {
  const { t } = useTranslation();
  const { customColor } = useThemeChoice(useHome().me);
  const selectTheme = useSelectTheme();
  const [color, setColor] = useState(customColor ?? DEFAULT_CUSTOM_COLOR);

  function applyColor(): void {
    selectTheme("custom", color);
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={t("settings.theme.names.custom")} onLeave={navigation.goBack} />
      <ScreenScrollView>
        <PaletteContext value={deriveCustomPalette(color)}>
          <ThemePreview color={color} />
        </PaletteContext>
        <Card>
          <ColorSuggestions selectedColor={color} onSelect={setColor} />
          <ColorSliders color={color} onChange={setColor} />
        </Card>
        <Text variant="caption" color="textSecondary" align="center">
          {t("settings.color.hint")}
        </Text>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t("settings.color.apply")} onPress={applyColor} />
      </ScreenFooter>
    </Screen>
  );
}
