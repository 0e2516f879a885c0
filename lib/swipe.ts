export const COMMIT_WIDTH_FRACTION = 1 / 3;
const MIN_FLICK_VELOCITY = 800;
const MIN_FLICK_DISTANCE = 24;

/** The choice that a released drag commits to, or `null` if the card should return. */
export function resolveSwipe(
  translationX: number,
  velocityX: number,
  windowWidth: number,
): "A" | "B" | null {
  "worklet";
  const distance = Math.abs(translationX);
  const outwardVelocity = velocityX * Math.sign(translationX);
  const isFlick = outwardVelocity > MIN_FLICK_VELOCITY && distance > MIN_FLICK_DISTANCE;
  const isPastThreshold =
    distance > windowWidth * COMMIT_WIDTH_FRACTION && outwardVelocity > -MIN_FLICK_VELOCITY;
  if (!isFlick && !isPastThreshold) return null;
  return translationX < 0 ? "A" : "B";
}
