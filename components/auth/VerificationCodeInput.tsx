import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import OtpTextInput from "react-native-otp-textinput";

import { SIGN_IN_CODE_LENGTH } from "@/constants/limits";
import { FONT_FAMILY, RADIUS, SPACING } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";
import { applyCellText } from "@/lib/signInCode";

interface VerificationCodeInputProps {
  hasError: boolean;
  onChange: (code: string) => void;
}

/**
 * Six cells that behave as one field: a digit is appended, backspace removes the last digit, and a
 * pasted or autofilled code fills them all. The library's own handlers keep one character of a paste.
 */
export function VerificationCodeInput({
  hasError,
  onChange,
}: VerificationCodeInputProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const inputRef = useRef<OtpTextInput>(null);
  const codeRef = useRef("");

  function updateCode(code: string): void {
    if (code === codeRef.current) return;
    codeRef.current = code;
    inputRef.current?.setValue(code);
    onChange(code);
  }

  return (
    <OtpTextInput
      ref={inputRef}
      autoFocus
      aria-label={t("auth.code.label")}
      inputCount={SIGN_IN_CODE_LENGTH}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      maxLength={undefined}
      maxFontSizeMultiplier={1.4}
      onChangeText={(cellText) => updateCode(applyCellText(codeRef.current, cellText))}
      onKeyPress={(event) => {
        if (event.nativeEvent.key === "Backspace") updateCode(codeRef.current.slice(0, -1));
      }}
      tintColor={hasError ? palette.danger : palette.primary}
      offTintColor={hasError ? palette.danger : palette.border}
      containerStyle={styles.row}
      textInputStyle={StyleSheet.flatten([
        styles.cell,
        { color: palette.text, backgroundColor: palette.surface },
      ])}
    />
  );
}

const styles = StyleSheet.create({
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
