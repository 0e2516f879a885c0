import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BRAND_COLORS, RADIUS, SCREEN_PADDING, SPACING } from "@/constants/tokens";
import { useModalRegistration } from "@/hooks/useOpenModals";
import { usePalette } from "@/hooks/usePalette";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

// The library's backdrop, handle and background have English accessibility labels.
function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
      opacity={1}
      style={[props.style, styles.backdrop]}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function SheetHandle(): ReactNode {
  const palette = usePalette();
  return <View style={[styles.handle, { backgroundColor: palette.border }]} />;
}

interface SheetProps {
  title: string;
  /** Leaves drags on the content to it, for a wheel or slider. The handle still drags the sheet. */
  hasDraggableContent?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. The surrounding `Modal` confines the screen
 * reader to it and handles Android's back button.
 */
export function Sheet({ title, hasDraggableContent, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useModalRegistration();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView collapsable={false} onAccessibilityEscape={onClose}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={!hasDraggableContent}
          topInset={insets.top + SPACING.sm}
          backdropComponent={SheetBackdrop}
          handleComponent={SheetHandle}
          backgroundComponent={null}
          style={[styles.sheet, { backgroundColor: palette.background }]}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
              <View style={styles.header}>
                <Text role="heading" variant="heading" style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label={t("common.close")} onPress={onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: BRAND_COLORS.scrim },
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: {
    width: 40,
    height: 5,
    alignSelf: "center",
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  title: { flex: 1 },
});
