import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '../domain/records';
import {
  canvasNotes,
  diagramComponents,
  modifications,
  photoFolders,
  RECORD_TABLES,
  wires,
} from './schema/recordTables';

/** `column` holds the id of an owner of one of `ownerTypes`, or null where it is nullable. */
export interface OwnerLink {
  column: SQLiteColumn;
  ownerTypes: RecordType[];
}

/**
 * Returns the owners of a record type. A record is live only while its owners are, and is permanently
 * deleted with them. Every other link between records is a reference, which never cascades.
 */
export function getOwnerLinks(type: RecordType): OwnerLink[] {
  switch (type) {
    case 'project':
      return [];
    case 'modification':
      return [{ column: modifications.partId, ownerTypes: ['part'] }];
    case 'diagramComponent':
      return [{ column: diagramComponents.diagramId, ownerTypes: ['diagram'] }];
    case 'canvasNote':
      return [{ column: canvasNotes.diagramId, ownerTypes: ['diagram'] }];
    case 'wire':
      return [
        { column: wires.fromComponentId, ownerTypes: ['diagramComponent'] },
        { column: wires.toComponentId, ownerTypes: ['diagramComponent'] },
      ];
    case 'photoFolder':
      return [
        { column: photoFolders.projectId, ownerTypes: ['project'] },
        { column: photoFolders.refId, ownerTypes: ['part', 'donor', 'clearanceCheck', 'project'] },
      ];
    default:
      return [{ column: RECORD_TABLES[type].projectId, ownerTypes: ['project'] }];
  }
}
