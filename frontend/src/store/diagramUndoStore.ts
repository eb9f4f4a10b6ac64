import { create } from 'zustand';

import type { DiagramEdit } from '../db/diagramEdits';

/** The undo stack of each open diagram, by diagram id. The canvas and its forms push to the same stack. */
const useDiagramUndoStore = create<Partial<Record<string, DiagramEdit[]>>>(() => ({}));

export function useLastEdit(diagramId: string): DiagramEdit | undefined {
  return useDiagramUndoStore((stacks) => stacks[diagramId]?.at(-1));
}

export function pushEdit(diagramId: string, edit: DiagramEdit): void {
  useDiagramUndoStore.setState((stacks) => ({ [diagramId]: [...(stacks[diagramId] ?? []), edit] }));
}

export function removeEdit(diagramId: string, edit: DiagramEdit): void {
  useDiagramUndoStore.setState((stacks) => ({ [diagramId]: stacks[diagramId]?.filter((other) => other !== edit) }));
}

export function clearEdits(diagramId: string): void {
  useDiagramUndoStore.setState({ [diagramId]: undefined });
}
