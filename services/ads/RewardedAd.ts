export type RewardedAdOutcome = "earned" | "closed" | "failed";

export interface RewardedAd {
  /** Rejects if no ad could be loaded. */
  load(): Promise<void>;
  show(): Promise<RewardedAdOutcome>;
}

export async function playRewardedAd(rewardedAd: RewardedAd): Promise<RewardedAdOutcome> {
  try {
    await rewardedAd.load();
    return await rewardedAd.show();
  } catch {
    return "failed";
  }
}
