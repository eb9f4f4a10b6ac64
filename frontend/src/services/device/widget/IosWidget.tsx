import { Divider, HStack, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetProps } from '../../homeWidget';

/**
 * Babel turns this function into a string that the widget extension evaluates. It can use only its
 * parameters and the exports of `@expo/ui` under their own names, and no syntax that needs a Babel helper.
 */
export function IosWidget({ content, theme }: Partial<WidgetProps>, environment: WidgetEnvironment) {
  'widget';
  // WidgetKit's placeholder has no props.
  if (!content || !theme) return <Text modifiers={[containerBackground('clear', 'widget')]}>Fendertag</Text>;

  const { progress } = content;
  const { fontSizes } = theme;
  const colors = environment.colorScheme === 'dark' ? theme.colors.dark : theme.colors.light;
  const isMedium = environment.widgetFamily === 'systemMedium';
  const columnModifiers = [frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' })];
  // iOS 16 has neither content margins nor container backgrounds.
  const backgroundModifiers = environment.widgetContentMargins
    ? [containerBackground(colors.background, 'widget')]
    : [padding({ all: theme.padding }), background(colors.background)];

  function renderText(text: string, maxLines: number, size: number, weight: 'regular' | 'bold' | 'black') {
    return <Text modifiers={[font({ size, weight }), lineLimit(maxLines), minimumScaleFactor(0.75)]}>{text}</Text>;
  }

  return (
    <HStack
      spacing={theme.padding}
      modifiers={[foregroundStyle(colors.content), widgetURL(content.url)].concat(backgroundModifiers)}
    >
      <VStack alignment="leading" spacing={0} modifiers={columnModifiers}>
        {renderText(content.title, 2, fontSizes.title, 'black')}
        {renderText(content.subtitle, progress ? 1 : 3, fontSizes.caption, 'regular')}
        <Spacer minLength={0} />
        {progress && renderText(progress.partsText, isMedium ? 2 : 1, fontSizes.caption, 'regular')}
        {progress && (
          <ProgressView
            value={progress.installedPercent / 100}
            modifiers={[tint(colors.content), padding({ vertical: theme.gap })]}
          />
        )}
        {progress && !isMedium && renderText(progress.milestoneTitle, 1, fontSizes.caption, 'bold')}
        {progress && !isMedium && renderText(progress.milestoneDetail, 1, fontSizes.caption, 'regular')}
      </VStack>
      {progress && isMedium && <Divider />}
      {progress && isMedium && (
        <VStack alignment="leading" spacing={0} modifiers={columnModifiers}>
          {renderText('Next milestone', 1, fontSizes.caption, 'regular')}
          {renderText(progress.milestoneTitle, 4, fontSizes.label, 'bold')}
          <Spacer minLength={0} />
          {renderText(progress.milestoneDetail, 1, fontSizes.caption, 'bold')}
        </VStack>
      )}
    </HStack>
  );
}
