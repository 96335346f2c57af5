import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { grow } from '../../domain/wallpaper/geometry';
import { withOpacity } from '../../theme/contrast';
import { gradientStyle } from '../../theme/gradientStyle';
import type { Veil } from '../../theme/ink';

const STEPS = 10;
const ROWS = ['top', '', 'bottom'];
const COLUMNS = ['left', '', 'right'];
const OPPOSITE: Record<string, string> = {
  top: 'bottom',
  bottom: 'top',
  left: 'right',
  right: 'left',
};

/** Eases out of the full strength and into nothing, so that neither end shows as a line. */
const fadeStops = (color: string, opacity: number): string =>
  Array.from({ length: STEPS + 1 }, (_, step) => {
    const strength = (1 + Math.cos((Math.PI * step) / STEPS)) / 2;
    return `${withOpacity(color, opacity * strength)} ${(100 * step) / STEPS}%`;
  }).join(', ');

/** Nine tiles: a plain middle, which does all the work, and eight gradients that hide its edge. */
export const SoftVeil = memo(function SoftVeil({
  color,
  opacity,
  feather,
  ...box
}: Veil): ReactElement {
  const stops = fadeStops(color, opacity);
  const { x: left, y: top, width, height } = grow(box, feather);

  function fillOf(row: string, column: string): ViewStyle {
    if (row && column) {
      const centre = `${OPPOSITE[column]} ${OPPOSITE[row]}`;
      return gradientStyle(`radial-gradient(ellipse farthest-side at ${centre}, ${stops})`);
    }
    if (row || column) return gradientStyle(`linear-gradient(to ${row || column}, ${stops})`);
    return { backgroundColor: withOpacity(color, opacity) };
  }

  return (
    <View style={[styles.veil, { left, top, width, height }]}>
      {ROWS.flatMap((row) =>
        COLUMNS.map((column) => (
          <View
            key={`${row} ${column}`}
            style={[
              styles.tile,
              {
                top: { top: 0, bottom: feather + box.height }[row] ?? feather,
                left: { left: 0, right: feather + box.width }[column] ?? feather,
                width: column ? feather : box.width,
                height: row ? feather : box.height,
              },
              fillOf(row, column),
            ]}
          />
        )),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  veil: { position: 'absolute' },
  tile: { position: 'absolute' },
});
