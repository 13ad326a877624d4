import { type ReactNode, useContext, useLayoutEffect, useState } from "react";

import { NearestLayer } from "@/hooks/useFocusable";
import { Reachable } from "@/hooks/useScreenKeys";
import { enterLayer } from "@/services/keyboard/focus";
import type { Layer } from "@/services/keyboard/focusOrder";

interface Props {
  /** For a screen, its route's key. */
  readonly id: string;
  readonly isOverlay?: boolean;
  readonly isInFront: boolean;
  readonly children: ReactNode;
}

/** A screen, sheet or dialog. Keys reach it only while it is in front, and it remembers where the focus was. */
export function FocusLayer({ id, isOverlay = false, isInFront, children }: Props): ReactNode {
  const [layer] = useState((): Layer => ({ id, isOverlay, place: null }));
  const isReachable = useContext(Reachable) && isInFront;
  useLayoutEffect(() => (isReachable ? enterLayer(layer) : undefined), [isReachable, layer]);
  return (
    <NearestLayer value={layer}>
      <Reachable value={isReachable}>{children}</Reachable>
    </NearestLayer>
  );
}
