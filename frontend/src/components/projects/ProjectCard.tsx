import { View } from 'react-native';

import type { ProjectSummary } from '../../db/projectSummaries';
import { PROJECT_TYPE_LABELS } from '../../domain/projectTypes';
import { formatVehicleName } from '../../domain/vehicle';
import { useFormatters } from '../../hooks/useFormatters';
import { COVER_COLORS } from '../../theme/coverColors';
import { createStyles } from '../../theme/createStyles';
import { Badge, Tag } from '../Badge';
import { Card } from '../Card';
import { MoneyText } from '../MoneyText';
import { PhotoBadge } from '../photos/PhotoBadge';
import { PhotoImage } from '../photos/PhotoImage';
import { HorizontalStack, VerticalStack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { VehicleIllustration } from './VehicleIllustration';

interface ProjectCardProps {
  summary: ProjectSummary;
  isActive: boolean;
  onPress: () => void;
}

const ILLUSTRATION_WIDTH = 170;

export function ProjectCard({ summary, isActive, onPress }: ProjectCardProps) {
  const { project, totals, coverPhotoId, photoCount } = summary;
  const styles = useStyles();
  const { formatCount, formatNumber } = useFormatters();
  const coverColors = COVER_COLORS[project.type];
  const vehicleName = formatVehicleName(project);
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <Card>
        <View style={[styles.cover, { backgroundColor: coverColors.background }]}>
          {coverPhotoId ? (
            <PhotoImage photoId={coverPhotoId} contentFit="cover" />
          ) : (
            <VehicleIllustration type={project.type} width={ILLUSTRATION_WIDTH} color={coverColors.foreground} />
          )}
          {photoCount > 0 && <PhotoBadge label={formatNumber(photoCount)} />}
          {isActive && (
            <View style={styles.activeBadge}>
              <Badge label="Active" tone="success" />
            </View>
          )}
        </View>
        <VerticalStack gap="small" style={styles.body}>
          <View>
            {vehicleName !== '' && (
              <Text variant="detail" color="onSurfaceVariant" numberOfLines={1}>
                {vehicleName}
              </Text>
            )}
            <HorizontalStack isWrapping gap="tiny" style={styles.titleRow}>
              <Text variant="title" numberOfLines={2} style={styles.title}>
                {project.name}
              </Text>
              <MoneyText variant="title" amounts={totals.costs} style={styles.title} />
            </HorizontalStack>
          </View>
          <HorizontalStack isWrapping>
            <Tag label={PROJECT_TYPE_LABELS[project.type]} />
            <Tag label={formatCount(totals.partCount, 'part')} />
            {totals.installedCount > 0 && <Tag label={`${formatNumber(totals.installedCount)} installed`} />}
          </HorizontalStack>
        </VerticalStack>
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  target: { marginBottom: spacing.medium },
  cover: { aspectRatio: 2.3, alignItems: 'center', justifyContent: 'center' },
  activeBadge: { position: 'absolute', top: spacing.small, left: spacing.small },
  body: { padding: spacing.medium },
  titleRow: { justifyContent: 'space-between' },
  title: { flexShrink: 1 },
}));
