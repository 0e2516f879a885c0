import { type ReactNode, useEffect } from "react";
import { Keyboard, Modal, Platform, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { FullWindowOverlay } from "react-native-screens";

import { useModalRegistration } from "@/hooks/useOpenModals";

interface DialogOverlayProps {
  /** Called for Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Draws `children` above every screen and sheet, and confines the screen reader to them. */
export function DialogOverlay({ onRequestClose, children }: DialogOverlayProps): ReactNode {
  useModalRegistration();
  useEffect(() => Keyboard.dismiss(), []);

  // iOS silently drops a `Modal` while a sheet, share sheet or browser is open or closing, and a
  // dialog can be requested at any time.
  if (Platform.OS === "ios") {
    return (
      <FullWindowOverlay>
        <Animated.View entering={FadeIn} style={StyleSheet.absoluteFill}>
          {children}
        </Animated.View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
