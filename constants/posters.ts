import acceptable from "@/assets/posters/acceptable.webp";
import attraction from "@/assets/posters/attraction.webp";
import communication from "@/assets/posters/communication.webp";
import conflictManagement from "@/assets/posters/conflict_management.webp";
import custom from "@/assets/posters/custom.webp";
import daily from "@/assets/posters/daily.webp";
import dealbreakers from "@/assets/posters/dealbreakers.webp";
import digitalLife from "@/assets/posters/digital_life.webp";
import effort from "@/assets/posters/effort.webp";
import family from "@/assets/posters/family.webp";
import futurePlanning from "@/assets/posters/future_planning.webp";
import homeLife from "@/assets/posters/home_life.webp";
import jealousy from "@/assets/posters/jealousy.webp";
import loyalty from "@/assets/posters/loyalty.webp";
import money from "@/assets/posters/money.webp";
import romance from "@/assets/posters/romance.webp";
import socialBoundaries from "@/assets/posters/social_boundaries.webp";
import trust from "@/assets/posters/trust.webp";

export const POSTER_ASPECT_RATIO = 3 / 4;
/** The dark band at the bottom of every poster, under the characters. */
export const POSTER_TITLE_AREA_HEIGHT = "22.5%";

export const CUSTOM_QUIZ_POSTER = custom;
export const DAILY_QUIZ_POSTER = daily;

export const POSTERS_BY_SLUG: Record<string, number> = {
  acceptable,
  attraction,
  communication,
  conflict_management: conflictManagement,
  dealbreakers,
  digital_life: digitalLife,
  effort,
  family,
  future_planning: futurePlanning,
  home_life: homeLife,
  jealousy,
  loyalty,
  money,
  romance,
  social_boundaries: socialBoundaries,
  trust,
};
