import type { ReactNode } from 'react';

import { BottomBar } from './BottomBar';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { Notice } from './Notice';
import { Screen, ScrollContent } from './Screen';
import { VerticalStack } from './Stack';

interface FileChooserScreenProps {
  title: string;
  introduction: { icon: IconName; title: string; message: string };
  /** Why the last file was refused. */
  refusal: string | undefined;
  onChooseFile: () => unknown;
  children: ReactNode;
}

/** The first step of a flow that reads a file. */
export function FileChooserScreen({ title, introduction, refusal, onChooseFile, children }: FileChooserScreenProps) {
  return (
    <Screen title={title}>
      {/* The key resets the scroll position, so that a new refusal is in view. */}
      <ScrollContent key={refusal}>
        {refusal ? <Notice tone="error" icon="alert-circle-outline" message={refusal} /> : null}
        <EmptyState {...introduction} />
        <VerticalStack>{children}</VerticalStack>
      </ScrollContent>
      <BottomBar primaryAction={{ label: 'Choose file', icon: 'folder-open-outline', onPress: onChooseFile }} />
    </Screen>
  );
}
