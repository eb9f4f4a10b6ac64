import { memo } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { getPageSizeMm } from '../../domain/paper';
import { useLayout } from '../../hooks/useLayout';
import { layOutLabel, type LabelBox } from '../../importExport/labels/labelLayout';
import type { LabelSheet, LabelSlot } from '../../importExport/labels/labelSheets';
import { lightPalette as paperColors } from '../../theme/palettes';
import { Card } from '../Card';

interface LabelPagePreviewProps {
  sheet: LabelSheet;
  slots: LabelSlot<LabelBox>[];
  projectName: string;
}

const LabelContent = memo(function LabelContent({
  sheet,
  box,
  projectName,
}: Omit<LabelPagePreviewProps, 'slots'> & { box: LabelBox }) {
  const { qrCode, lines } = layOutLabel(sheet, box, projectName);
  return (
    <G fill={paperColors.media}>
      <Path d={qrCode.path} transform={qrCode.transform} />
      {lines.map(({ text, ...textProps }) => (
        <SvgText key={textProps.y} fontFamily="Helvetica" {...textProps}>
          {text}
        </SvgText>
      ))}
    </G>
  );
});

/** One page as it will print, with the outlines of its labels. */
export function LabelPagePreview({ sheet, slots, projectName }: LabelPagePreviewProps) {
  const { contentWidth } = useLayout();
  const { width, height } = getPageSizeMm(sheet.paperSize);
  const boxNames = slots.flatMap(({ item }) => item?.name ?? []);
  return (
    <Card>
      <View accessible role="img" aria-label={`Labels for ${boxNames.join(', ')}`} testID="label-page">
        <Svg
          width="100%"
          height={(contentWidth * height) / width}
          viewBox={`0 0 ${width} ${height}`}
          preserveAspectRatio="none"
        >
          <Rect width={width} height={height} fill={paperColors.surfaceVariant} />
          {slots.map(({ x, y, item: box }, index) => (
            <G key={box?.id ?? index} transform={`translate(${x} ${y})`}>
              <Rect
                {...sheet.label}
                rx={sheet.hasCutLines ? 0 : 2.5}
                fill={paperColors.surface}
                stroke={sheet.hasCutLines && box ? paperColors.onSurfaceVariant : paperColors.outline}
                strokeWidth={0.5}
                strokeDasharray={sheet.hasCutLines ? '1.25' : undefined}
              />
              {box && <LabelContent sheet={sheet} box={box} projectName={projectName} />}
            </G>
          ))}
        </Svg>
      </View>
    </Card>
  );
}
