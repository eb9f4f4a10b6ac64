import { View } from 'react-native';

import type { DiagramSummary } from '../../db/diagrams';
import { isDiagramEmpty } from '../../domain/wiring/diagramContent';
import { useDiagramContent } from '../../hooks/useDiagrams';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { createStyles } from '../../theme/createStyles';
import { Tag } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { RECORD_ICONS } from '../recordIcons';
import { HorizontalStack, VerticalStack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DiagramMiniature } from './DiagramMiniature';

interface DiagramCardProps {
  diagram: DiagramSummary;
  onPress: () => void;
  onOpenMenu: () => void;
}

const PICTURE_HEIGHT = 208;

export function DiagramCard({ diagram, onPress, onOpenMenu }: DiagramCardProps) {
  const styles = useStyles();
  const { formatCount } = useFormatters();
  const { contentWidth } = useLayout();
  const content = useDiagramContent(diagram.id).data;
  const componentCount = formatCount(diagram.componentCount, 'component');
  const wireCount = formatCount(diagram.wireCount, 'wire');

  return (
    <Card style={styles.card}>
      <Touchable aria-label={`${diagram.name}, ${componentCount}, ${wireCount}`} onPress={onPress}>
        <View aria-hidden style={styles.picture}>
          {content &&
            (isDiagramEmpty(content) ? (
              <Icon name={RECORD_ICONS.diagram} size="heroIcon" color="onSurfaceVariant" />
            ) : (
              <DiagramMiniature content={content} width={contentWidth} height={PICTURE_HEIGHT} />
            ))}
        </View>
        <VerticalStack gap="small" style={styles.body}>
          <Text variant="title" numberOfLines={2} style={styles.title}>
            {diagram.name}
          </Text>
          <HorizontalStack isWrapping>
            <Tag icon={RECORD_ICONS.diagramComponent} label={componentCount} />
            <Tag icon={RECORD_ICONS.wire} label={wireCount} />
          </HorizontalStack>
        </VerticalStack>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton icon="ellipsis-horizontal" label={`Menu for ${diagram.name}`} onPress={onOpenMenu} />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  card: { marginBottom: spacing.medium },
  picture: {
    height: PICTURE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
    pointerEvents: 'none',
  },
  body: { padding: spacing.medium },
  title: { marginRight: sizes.touchTarget },
  menuButton: { position: 'absolute', top: PICTURE_HEIGHT, right: 0 },
}));
