import { findDiagramContent, getSavedViewport, listDiagrams } from '../db/diagrams';
import { createRecord, updateRecord } from '../db/saveRecords';
import { useDatabaseAction } from './useDatabaseAction';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useDiagrams(projectId: string) {
  return useDatabaseQuery(['diagrams', projectId], (reader) => listDiagrams(reader, projectId));
}

export function useDiagramContent(diagramId: string) {
  return useDatabaseQuery(['diagramContent', diagramId], (reader) => findDiagramContent(reader, diagramId));
}

export function useSavedViewport(diagramId: string) {
  return useDatabaseQuery(['diagramViewport', diagramId], getSavedViewport(diagramId).read);
}

export function useDiagramActions() {
  return {
    createDiagram: useDatabaseAction((transaction, projectId: string, name: string) =>
      createRecord(transaction, 'diagram', { projectId, name }),
    ),
    renameDiagram: useDatabaseAction((transaction, diagramId: string, name: string) =>
      updateRecord(transaction, 'diagram', diagramId, { name }),
    ),
  };
}
