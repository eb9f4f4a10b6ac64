import { FlexWidget, TextWidget, type HexColor, type TextWidgetStyle } from 'react-native-android-widget';

import { joinDetails } from '../../../domain/text';
import type { WidgetColorScheme, WidgetProps } from '../../homeWidget';

interface AndroidWidgetProps extends WidgetProps {
  colorScheme: WidgetColorScheme;
  /** The size that the launcher gave this widget, in dp. */
  width: number;
  height: number;
}

const MEDIUM_MIN_WIDTH = 250;
/** Below this height, the small layout has no room for a second line of the title. */
const TWO_LINE_TITLE_MIN_HEIGHT = 180;
const PROGRESS_BAR_HEIGHT = 6;

/** The library calls this as a plain function, so it supports no hooks and no fragments. */
export function AndroidWidget({ content, theme, colorScheme, width, height }: AndroidWidgetProps) {
  const { url, title, subtitle, progress } = content;
  const { fontSizes, padding, gap, radius } = theme;
  const colors = theme.colors[colorScheme] as Record<'background' | 'content' | 'track', HexColor>;
  const isMedium = width >= MEDIUM_MIN_WIDTH;
  const hasTwoLineTitle = isMedium || !progress || height >= TWO_LINE_TITLE_MIN_HEIGHT;
  const barStyle = { height: PROGRESS_BAR_HEIGHT, borderRadius: PROGRESS_BAR_HEIGHT / 2 };

  function renderText(text: string, maxLines: number, style?: TextWidgetStyle) {
    const textStyle = { color: colors.content, fontSize: fontSizes.caption, ...style };
    return <TextWidget text={text} maxLines={maxLines} truncate="END" style={textStyle} />;
  }

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      // The launcher receives a bitmap, so this label is all that TalkBack reads.
      accessibilityLabel={joinDetails(
        title,
        subtitle,
        progress?.partsText,
        progress?.milestoneTitle,
        progress?.milestoneDetail,
      )}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        paddingHorizontal: padding,
        paddingVertical: padding - gap,
        borderRadius: radius,
        backgroundColor: colors.background,
      }}
    >
      <FlexWidget style={{ flex: 3, width: 0, height: 'match_parent' }}>
        {renderText(title, hasTwoLineTitle ? 2 : 1, { fontSize: fontSizes.title, fontWeight: '900' })}
        {renderText(subtitle, progress ? 1 : 3)}
        <FlexWidget style={{ flex: 1 }} />
        {progress && renderText(progress.partsText, 2, { fontWeight: '600' })}
        {progress && (
          <FlexWidget
            style={{
              ...barStyle,
              width: 'match_parent',
              flexDirection: 'row',
              marginVertical: gap,
              backgroundColor: colors.track,
            }}
          >
            <FlexWidget style={{ ...barStyle, flex: progress.installedPercent, backgroundColor: colors.content }} />
            <FlexWidget style={{ flex: 100 - progress.installedPercent }} />
          </FlexWidget>
        )}
        {progress && !isMedium && renderText(progress.milestoneTitle, 1, { fontWeight: '700' })}
        {progress && !isMedium && renderText(progress.milestoneDetail, 1)}
      </FlexWidget>
      {progress && isMedium && (
        <FlexWidget
          style={{
            flex: 2,
            width: 0,
            height: 'match_parent',
            marginLeft: padding,
            paddingLeft: padding,
            borderLeftWidth: 2,
            borderLeftColor: colors.track,
          }}
        >
          {renderText('Next milestone', 1)}
          {renderText(progress.milestoneTitle, 3, { fontSize: fontSizes.label, fontWeight: '700' })}
          <FlexWidget style={{ flex: 1 }} />
          {renderText(progress.milestoneDetail, 2, { fontWeight: '600' })}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
