import { memo } from 'react';
import Svg, { Path, Text } from 'react-native-svg';

import type { Rect } from '../../domain/wiring/geometry';
import type { Shape } from '../../domain/wiring/shapes';

export interface ShapeViewProps {
  shapes: Shape[];
  /** The part of the diagram to show. */
  rect: Rect;
  zoom: number;
}

export const ShapeView = memo(function ShapeView({ shapes, rect: { x, y, width, height }, zoom }: ShapeViewProps) {
  return (
    <Svg width={Math.round(width * zoom)} height={Math.round(height * zoom)} viewBox={`${x} ${y} ${width} ${height}`}>
      {shapes.map((shape) =>
        shape.kind === 'path' ? (
          <Path key={shape.key} {...shape.attributes} />
        ) : (
          <Text key={shape.key} {...shape.attributes}>
            {shape.text}
          </Text>
        ),
      )}
    </Svg>
  );
});
