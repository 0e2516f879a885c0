import appIcon from "@/assets/art/app_icon.webp";
import avatarCoach from "@/assets/art/avatar_coach.webp";
import avatarPartner from "@/assets/art/avatar_partner.webp";
import avatarSelf from "@/assets/art/avatar_self.webp";
import coach from "@/assets/art/coach.webp";
import discussed from "@/assets/art/discussed.webp";
import emptyHistory from "@/assets/art/empty_history.webp";
import emptyInbox from "@/assets/art/empty_inbox.webp";
import error from "@/assets/art/error.webp";
import expired from "@/assets/art/expired.webp";
import handover from "@/assets/art/handover.webp";
import linkPartner from "@/assets/art/link_partner.webp";
import premium from "@/assets/art/premium.webp";
import support from "@/assets/art/support.webp";
import waiting from "@/assets/art/waiting.webp";
import welcome from "@/assets/art/welcome.webp";

export const APP_ICON = appIcon;
export const PREMIUM_ARTWORK = premium;
export const WELCOME_ARTWORK = welcome;

export const AVATARS = { self: avatarSelf, partner: avatarPartner, coach: avatarCoach };

export const ILLUSTRATIONS = {
  coach,
  discussed,
  emptyHistory,
  emptyInbox,
  error,
  expired,
  handover,
  linkPartner,
  support,
  waiting,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;
