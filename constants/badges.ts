/** The light and dark end of each badge colour's gradient. They are the same in every theme. */
export const BADGE_GRADIENTS = {
  rose: ["#FF8FA8", "#DC3468"],
  violet: ["#B794F4", "#6B3FBF"],
  blue: ["#6FCDE3", "#2B78BD"],
  green: ["#7FDBB4", "#24976B"],
  amber: ["#FBCB5F", "#E5841F"],
  coral: ["#FFA184", "#E64A3B"],
} as const;
