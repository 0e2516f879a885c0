import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { POSTER_ASPECT_RATIO, POSTER_TITLE_AREA_HEIGHT } from "@/constants/posters";
import { BRAND_COLORS } from "@/constants/tokens";
import { applyAlpha } from "@/lib/palette";

import { Poster, type PosterProps } from "./Poster";

const MIN_HEIGHT_WIDTH_FRACTION = 0.68;

/**
 * A window-wide poster whose dark title area extends under the next sibling, so a title of any
 * height stays clear of the characters. The parent clips it and has the `ink` background.
 */
export function PosterBackdrop({ quiz }: Pick<PosterProps, "quiz">): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <View style={{ flexGrow: 1, minHeight: width * MIN_HEIGHT_WIDTH_FRACTION }}>
      <View style={[styles.poster, { height: width / POSTER_ASPECT_RATIO }]}>
        <Poster quiz={quiz} style={StyleSheet.absoluteFill} />
        <LinearGradient
          colors={[
            applyAlpha(BRAND_COLORS.ink, 0),
            applyAlpha(BRAND_COLORS.ink, 0.45),
            BRAND_COLORS.ink,
          ]}
          locations={[0.7, 0.88, 1]}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {
    position: "absolute",
    bottom: 0,
    width: "100%",
    minHeight: "130%",
    transform: [{ translateY: POSTER_TITLE_AREA_HEIGHT }],
  },
});
