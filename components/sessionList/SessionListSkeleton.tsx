import type { ReactNode } from "react";

import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";

const ROW_COUNT = 5;
const ROW_HEIGHT = 78;

/** `children` are the blocks above the rows. */
export function SessionListSkeleton({ children }: { children: ReactNode }): ReactNode {
  return (
    <Skeleton>
      {children}
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <SkeletonBlock key={index} height={ROW_HEIGHT} />
      ))}
    </Skeleton>
  );
}
