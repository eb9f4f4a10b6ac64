import { View } from 'react-native';

import { findExceededLimit, FREE_PART_LIMIT, type ProReason } from '../../domain/tierLimits';
import { useTierDescription } from '../../hooks/useTierDescription';
import { useTierUsage } from '../../hooks/useTierUsage';
import { useIsPro } from '../../store/entitlementStore';
import { createStyles } from '../../theme/createStyles';
import { Icon, type IconName } from '../Icon';
import { HorizontalStack } from '../Stack';
import { Text } from '../Text';

type Topic = ProReason | 'overview' | 'overLimit' | 'active';

const CONTENT_BY_TOPIC: Record<Topic, { icon: IconName; title: string; message: string }> = {
  overview: {
    icon: 'ribbon',
    title: 'Room for the whole build',
    message: 'Log every part of every vehicle, with tools made for the garage.',
  },
  projectLimit: {
    icon: 'car-sport',
    title: 'A second build needs Pro',
    message: 'That wasn’t saved. Get Pro and carry on where you left off.',
  },
  partLimit: {
    icon: 'construct',
    title: `The free plan holds ${FREE_PART_LIMIT} parts`,
    message: 'That wasn’t saved. Get Pro and carry on where you left off.',
  },
  overLimit: {
    icon: 'lock-closed',
    title: 'You’re over the free limit',
    message: 'You can still read, edit and export everything. To add more, get Pro or get back within the limit.',
  },
  scan: {
    icon: 'qr-code',
    title: 'Scanning labels needs Pro',
    message: 'Point the camera at a box and see what’s inside.',
  },
  garageMode: {
    icon: 'hand-left',
    title: 'Garage mode needs Pro',
    message: 'Buttons big enough for gloves, high contrast, and a screen that stays on.',
  },
  dictation: {
    icon: 'mic',
    title: 'Dictation needs Pro',
    message: 'Speak your notes with no signal. The audio never leaves your phone.',
  },
  sync: {
    icon: 'sync',
    title: 'Sync needs Pro',
    message: 'Keep the same builds on your phone and on the tablet in the shop.',
  },
  active: {
    icon: 'checkmark-circle',
    title: 'You have Pro',
    message: 'Change or cancel a subscription in your store account.',
  },
};

/** Says why the Pro screen opened, and which tier is in force. */
export function ProHero({ reason }: { reason?: ProReason }) {
  const styles = useStyles();
  const isPro = useIsPro();
  const usage = useTierUsage();
  const tierDescription = useTierDescription();

  function chooseTopic(): Topic {
    if (isPro) return 'active';
    const isAboutLimits = reason === undefined || reason === 'projectLimit' || reason === 'partLimit';
    if (isAboutLimits && usage && findExceededLimit(usage)) return 'overLimit';
    return reason ?? 'overview';
  }

  const { icon, title, message } = CONTENT_BY_TOPIC[chooseTopic()];
  return (
    <View style={styles.hero}>
      <HorizontalStack style={styles.status}>
        <Icon name={icon} size="smallIcon" color="onHeader" />
        <Text variant="badge" color="onHeader" style={styles.statusText}>
          {tierDescription}
        </Text>
      </HorizontalStack>
      <Text role="heading" variant="header" color="onHeader">
        {title}
      </Text>
      <Text color="onHeader">{message}</Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing, isGarage }) => ({
  hero: {
    gap: spacing.small,
    padding: spacing.large,
    borderWidth: isGarage ? 1 : 0,
    borderColor: colors.outline,
    borderRadius: radii.hero,
    backgroundColor: colors.header,
  },
  status: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
    borderRadius: radii.pill,
    backgroundColor: colors.headerContainer,
  },
  statusText: { flexShrink: 1 },
}));
