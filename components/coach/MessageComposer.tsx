import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, useWindowDimensions, View } from "react-native";

import { ErrorText } from "@/components/ui/ErrorText";
import { Icon } from "@/components/ui/Icon";
import { MAX_FONT_SCALE, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_COACH_MESSAGE_LENGTH } from "@/constants/limits";
import {
  FONT_FAMILY,
  MIN_TOUCH_SIZE,
  RADIUS,
  SCREEN_PADDING,
  SHADOW,
  SPACING,
  TYPOGRAPHY,
} from "@/constants/tokens";
import type { CoachComposer } from "@/hooks/useCoachComposer";
import { usePalette } from "@/hooks/usePalette";
import { countCharacters, findTextError, type TextErrorCause } from "@/lib/text";

import { ComposerStatus } from "./ComposerStatus";

const COUNTER_MIN_LENGTH = 800;
const MAX_INPUT_WINDOW_FRACTION = 0.15;

function DraftValidation({
  draft,
  cause,
}: {
  draft: string;
  cause: TextErrorCause | null;
}): ReactNode {
  const { t } = useTranslation();
  const length = countCharacters(draft);
  const limit = MAX_COACH_MESSAGE_LENGTH;
  const message = cause && cause !== "blank" ? t(`errors.fields.${cause}`, { limit }) : undefined;
  if (!message && length < COUNTER_MIN_LENGTH) return null;
  return (
    <View style={styles.validation}>
      <View style={styles.validationMessage}>
        <ErrorText message={message} />
      </View>
      <Text variant="captionStrong" color={length > limit ? "danger" : "textSecondary"}>
        {t("coach.composer.counter", { length, limit })}
      </Text>
    </View>
  );
}

interface MessageComposerProps {
  composer: CoachComposer;
  /** Sending stays enabled at the limit, because the server still answers a safety disclosure. */
  hasLimitNotice: boolean;
}

export function MessageComposer({ composer, hasLimitNotice }: MessageComposerProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const maxHeight = useWindowDimensions().height * MAX_INPUT_WINDOW_FRACTION;
  const [isFocused, setIsFocused] = useState(false);
  const errorCause = findTextError(composer.draft, MAX_COACH_MESSAGE_LENGTH);
  const canSend = errorCause === null && !composer.pendingPayload;
  const borderColor = isFocused ? palette.primary : palette.border;
  return (
    <>
      <ComposerStatus
        error={composer.error}
        hasLimitNotice={hasLimitNotice}
        onRetry={canSend ? composer.sendDraft : undefined}
      />
      <DraftValidation draft={composer.draft} cause={errorCause} />
      <View style={[styles.field, { backgroundColor: palette.surface, borderColor }]}>
        <TextInput
          multiline
          aria-label={t("coach.composer.label")}
          placeholder={t("coach.composer.label")}
          placeholderTextColor={palette.textSecondary}
          cursorColor={palette.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={composer.draft}
          onChangeText={composer.setDraft}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { maxHeight, color: palette.text }]}
        />
        <Touchable
          aria-label={t("coach.composer.send")}
          disabled={!canSend}
          onPress={composer.sendDraft}
          style={[
            styles.sendButton,
            { backgroundColor: canSend ? palette.primary : palette.surfaceTint },
          ]}
        >
          <Icon
            name="arrow-up"
            size={22}
            color={canSend ? palette.onPrimary : palette.textSecondary}
          />
        </Touchable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  validation: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
  },
  validationMessage: { flex: 1 },
  field: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: SCREEN_PADDING,
    marginVertical: SPACING.xs,
    borderRadius: 27,
    borderWidth: 1,
    boxShadow: SHADOW.card,
  },
  input: {
    flex: 1,
    marginVertical: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    fontFamily: FONT_FAMILY.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  sendButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignSelf: "flex-end",
    alignItems: "center",
    justifyContent: "center",
    margin: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
