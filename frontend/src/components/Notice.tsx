import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { TONES, type Tone } from '../theme/palettes';
import { useAppTheme } from '../theme/themes';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { HorizontalStack } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: Exclude<Tone, 'solid'>;
  action?: ButtonAction;
}

/** An inline message that stays on the screen, with an optional action below it. */
export function Notice({ message, icon = 'information-circle-outline', tone = 'primary', action }: NoticeProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors[TONES[tone].container] }]}>
      <HorizontalStack>
        <Icon name={icon} color={TONES[tone].content} />
        <Text style={styles.message}>{message}</Text>
      </HorizontalStack>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  notice: { gap: spacing.medium, padding: spacing.medium, borderRadius: radii.card },
  message: { flex: 1 },
}));
