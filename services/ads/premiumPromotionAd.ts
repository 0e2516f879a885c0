import type { RewardedAd, RewardedAdOutcome } from "./RewardedAd";

type PromotionPresenter = () => Promise<RewardedAdOutcome>;

let presentPromotion: PromotionPresenter | null = null;

/** The component that draws the promotion registers here while it is mounted. */
export function setPromotionPresenter(presenter: PromotionPresenter | null): void {
  presentPromotion = presenter;
}

/** Twosay's own Premium promotion. It ships in the bundle, so there is nothing to load. */
export const premiumPromotionAd: RewardedAd = {
  load: () => Promise.resolve(),
  show: async () => presentPromotion?.() ?? "failed",
};
