import { View } from 'react-native';

import { Card } from './Card';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';

/** A record's notes on its detail screen. Renders nothing when they are empty. */
export function NotesSection({ notes }: { notes: string }) {
  if (notes === '') return null;
  return (
    <View>
      <SectionHeader title="Notes" />
      <Card isPadded>
        <Text selectable>{notes}</Text>
      </Card>
    </View>
  );
}
