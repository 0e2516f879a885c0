import { premiumPromotionAd } from "@/services/ads/premiumPromotionAd";
import type { RewardedAd } from "@/services/ads/RewardedAd";

import { createFakeSetting } from "./fakeSetting";

export const rewardedAdSetting = createFakeSetting("Rewarded ad", [
  "promotion",
  "earned",
  "closed",
  "failed",
  "load error",
]);

export const fakeRewardedAd: RewardedAd = {
  async load() {
    if (rewardedAdSetting.value === "load error")
      throw new Error("rewardedAdSetting is 'load error'");
  },
  async show() {
    const { value } = rewardedAdSetting;
    if (value === "promotion") return premiumPromotionAd.show();
    return value === "load error" ? "failed" : value;
  },
};
