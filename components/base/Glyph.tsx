import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { type Colour, type Tone, TONES } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import type { Icon } from "./icons";

interface GlyphProps {
  readonly icon: Icon;
  readonly colour: Colour;
  readonly size?: number;
  readonly strokeWidth?: number;
}

/** Decoration: whatever holds it carries the label. */
export const Glyph = memo(function Glyph({
  icon: Drawing,
  colour,
  size = 20,
  strokeWidth = 2,
}: GlyphProps): ReactNode {
  const color = usePalette()[colour];
  return (
    <View aria-hidden>
      <Drawing color={color} size={size} strokeWidth={strokeWidth} />
    </View>
  );
});

interface TileProps {
  readonly icon: Icon;
  readonly tone: Tone;
  readonly size?: number;
}

export function GlyphTile({ icon, tone, size = 38 }: TileProps): ReactNode {
  const { ink, fill } = TONES[tone];
  const tile = { width: size, height: size, borderRadius: size * 0.27, backgroundColor: usePalette()[fill] };
  return (
    <View style={[tile, { alignItems: "center", justifyContent: "center" }]}>
      <Glyph icon={icon} colour={ink} size={size * 0.53} strokeWidth={size > 60 ? 1.5 : 2} />
    </View>
  );
}
