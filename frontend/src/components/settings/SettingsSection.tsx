import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '../Card';
import { SectionHeader } from '../SectionHeader';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View>
      <SectionHeader title={title} />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
