import { Badge } from '../Badge';
import { HorizontalStack } from '../Stack';
import { Text } from '../Text';

export function ListeningIndicator() {
  return (
    <HorizontalStack isWrapping>
      <Badge label="Listening…" tone="error" />
      <Text variant="detail" color="onSurfaceVariant">
        Audio stays on this phone
      </Text>
    </HorizontalStack>
  );
}
