import { Input, InputField } from "@gluestack-ui/themed";
import { type ComponentProps, type ReactNode, type Ref, useState } from "react";
import {
  type StyleProp,
  StyleSheet,
  type TextInput,
  type TextInputProps,
  type TextStyle,
  View,
  type ViewStyle,
} from "react-native";

import { FONT_FAMILY, RADIUS, SPACING, TYPOGRAPHY } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";

import { ErrorText } from "./ErrorText";
import { MAX_FONT_SCALE, Text } from "./Text";

interface TextFieldProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  ref?: Ref<TextInput>;
  label: string;
  error?: string;
  onBlur?: () => void;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
}

export function TextField({
  ref,
  label,
  error,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? palette.primary : palette.border;
  const borderColor = error ? palette.danger : validBorderColor;
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      <Input style={[styles.frame, { backgroundColor: palette.surface, borderColor }]}>
        <InputField
          // gluestack forwards the ref to its TextInput, but types it as the props of one.
          ref={ref as ComponentProps<typeof InputField>["ref"]}
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.textSecondary}
          cursorColor={palette.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: palette.text },
            inputStyle,
          ]}
          {...inputProps}
        />
      </Input>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  frame: { height: "auto", minHeight: 50, borderRadius: RADIUS.field, boxShadow: "none" },
  input: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    fontFamily: FONT_FAMILY.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: { minHeight: 96, textAlignVertical: "top" },
});
