import { useMemo } from 'react';

import type { DiagramContent } from '../../domain/wiring/diagramContent';
import { drawDiagram } from '../../domain/wiring/drawing';
import type { Size } from '../../domain/wiring/geometry';
import { getLayoutBounds, layOutDiagram } from '../../domain/wiring/layout';
import { fitViewport, getVisibleRect } from '../../domain/wiring/viewport';
import { getCanvasColors } from '../../theme/diagramColors';
import { useAppTheme } from '../../theme/themes';
import { ShapeView } from './ShapeView';

export function DiagramMiniature({ content, width, height }: Size & { content: DiagramContent }) {
  const theme = useAppTheme();
  const picture = useMemo(() => {
    const layout = layOutDiagram(content);
    const viewport = fitViewport(getLayoutBounds(layout), { width, height }, 1);
    return {
      shapes: drawDiagram(layout, getCanvasColors(theme), viewport.zoom),
      rect: getVisibleRect(viewport, { width, height }),
      zoom: viewport.zoom,
    };
  }, [content, theme, width, height]);
  return <ShapeView {...picture} />;
}
