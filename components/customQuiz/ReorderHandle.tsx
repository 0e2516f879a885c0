import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { AccessibilityActionEvent } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";

import { PlainIconButton } from "@/components/ui/PlainIconButton";
import { announceMessage } from "@/services/screenReader";

const DRAG_DELAY_MS = 80;

interface ReorderHandleProps {
  index: number;
  questionCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** Starts a drag, and gives screen readers an action for each possible direction. */
export function ReorderHandle({ index, questionCount, onMove }: ReorderHandleProps): ReactNode {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const moves = [
    { name: "moveUp", label: t("customQuiz.question.moveUp"), toIndex: index - 1 },
    { name: "moveDown", label: t("customQuiz.question.moveDown"), toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < questionCount);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const move = moves.find(({ name }) => name === nativeEvent.actionName);
    if (!move) return;
    onMove(index, move.toIndex);
    announceMessage(
      t("customQuiz.question.moved", { number: move.toIndex + 1, total: questionCount }),
    );
  }

  return (
    <PlainIconButton
      icon="reorder-two"
      aria-label={t("customQuiz.question.reorder", { number: index + 1 })}
      accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={handleAccessibilityAction}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={startDrag}
    />
  );
}
