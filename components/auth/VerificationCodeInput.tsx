import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import OtpTextInput from "react-native-otp-textinput";

import { SIGN_IN_CODE_LENGTH } from "@/constants/limits";
import { FONT_FAMILY, RADIUS, SPACING } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";
import { parseSignInCode } from "@/lib/signInCode";

interface VerificationCodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/**
 * One invisible field over six read-only cells. With a field per cell, a paste keeps one digit, and
 * the focus changes interrupt autofill and screen readers.
 */
export function VerificationCodeInput({
  code,
  hasError,
  onChange,
}: VerificationCodeInputProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const activeIndex = Math.min(code.length, SIGN_IN_CODE_LENGTH - 1);
  const borderColors = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => {
    if (hasError) return palette.danger;
    return index === activeIndex ? palette.primary : palette.border;
  });

  function handleChangeText(text: string): void {
    const newCode = parseSignInCode(text, code);
    if (newCode !== code) onChange(newCode);
  }

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        <OtpTextInput
          // The library has no `value` prop, and its `setValue` moves the focus.
          key={code}
          defaultValue={code}
          disabled
          inputCount={SIGN_IN_CODE_LENGTH}
          maxFontSizeMultiplier={1.4}
          tintColor={borderColors}
          offTintColor={borderColors}
          containerStyle={styles.row}
          textInputStyle={StyleSheet.flatten([
            styles.cell,
            { color: palette.text, backgroundColor: palette.surface },
          ])}
        />
      </View>
      <TextInput
        autoFocus
        aria-label={t("auth.code.label")}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        value={code}
        onChangeText={handleChangeText}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS sends no touches to a view whose opacity is 0.01 or less. Tiny text keeps a tap's caret at the end.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, fontSize: 1 },
  cells: { pointerEvents: "none" },
  row: { gap: SPACING.sm },
  cell: {
    flex: 1,
    height: 62,
    margin: 0,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderBottomWidth: 2,
    fontFamily: FONT_FAMILY.bold,
    fontSize: 25,
    fontWeight: "normal",
  },
});
