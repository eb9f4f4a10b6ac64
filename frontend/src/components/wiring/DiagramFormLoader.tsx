import type { ReactNode } from 'react';

import type { DiagramContent } from '../../domain/wiring/diagramContent';
import { useDiagramContent } from '../../hooks/useDiagrams';
import { FormLoader } from '../form/FormLoader';
import { DeletedState } from '../QueryView';
import { Screen } from '../Screen';

interface DiagramFormLoaderProps {
  title: string;
  diagramId: string;
  children: (content: DiagramContent) => ReactNode;
}

/** Gives the form of a component, wire or note its diagram as it was when the form opened. */
export function DiagramFormLoader({ title, diagramId, children }: DiagramFormLoaderProps) {
  return (
    <FormLoader title={title} query={useDiagramContent(diagramId)}>
      {(content) =>
        content ? (
          children(content)
        ) : (
          <Screen title={title} isForm>
            <DeletedState recordLabel="diagram" />
          </Screen>
        )
      }
    </FormLoader>
  );
}
