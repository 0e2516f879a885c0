import { Icon } from "@/components/ui/Icon";
import { Sheet } from "@/components/ui/Sheet";
import { Touchable } from "@/components/ui/Touchable";
import { BRAND_COLORS, SPACING } from "@/constants/tokens";
import { useAppSelector } from "@/hooks/useAppSelector";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { photoPermissionSetting } from "./browser/browserPhotoLibrary";
import { billingSetting } from "./fakeBilling";
import { notificationPermissionSetting } from "./fakePush";
import { rewardedAdSetting } from "./fakeRewardedAd";
import type { FakeSetting } from "./fakeSetting";
import { FakeSettingPicker } from "./FakeSettingPicker";
import { SignedInTools } from "./SignedInTools";
import { TestLogins } from "./TestLogins";

const FAKE_SETTINGS: FakeSetting[] = [
  billingSetting,
  rewardedAdSetting,
  notificationPermissionSetting,
  photoPermissionSetting,
];

/** A tab on the screen's right edge that opens the test logins and the fakes' settings. */
export function DevelopmentMenu(): ReactNode {
  const isSignedIn = useAppSelector((state) => state.auth.userId !== null);
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);
  return (
    <>
      <Touchable aria-label="Development menu" onPress={() => setIsOpen(true)} style={styles.tab}>
        <Icon name="construct" size={12} color={BRAND_COLORS.onArtwork} />
      </Touchable>
      {isOpen && (
        <Sheet title="Development menu" onClose={closeMenu}>
          {isSignedIn ? (
            <SignedInTools onSelect={closeMenu} />
          ) : (
            <TestLogins onSelect={closeMenu} />
          )}
          {FAKE_SETTINGS.map((setting) => (
            <FakeSettingPicker key={setting.label} setting={setting} />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: "absolute",
    top: "30%",
    right: 0,
    width: 18,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: SPACING.sm,
    borderBottomLeftRadius: SPACING.sm,
    backgroundColor: BRAND_COLORS.scrim,
  },
});
