import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";

import { CUSTOM_QUIZ_POSTER, POSTERS_BY_SLUG } from "@/constants/posters";
import type { QuizSummary } from "@/services/api/generated/types.gen";

export interface PosterProps extends Pick<ImageProps, "style" | "contentPosition"> {
  quiz: Pick<QuizSummary, "slug" | "posterUrl">;
}

/** A quiz's artwork: the content editor's `posterUrl` if set, otherwise the bundled poster. */
export function Poster({ quiz, ...imageProps }: PosterProps): ReactNode {
  const bundledPoster = POSTERS_BY_SLUG[quiz.slug ?? ""] ?? CUSTOM_QUIZ_POSTER;
  if (!quiz.posterUrl) return <Image aria-hidden source={bundledPoster} {...imageProps} />;
  return (
    <Image
      aria-hidden
      source={quiz.posterUrl}
      placeholder={bundledPoster}
      placeholderContentFit="cover"
      {...imageProps}
    />
  );
}
