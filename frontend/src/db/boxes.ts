import type { Box } from '../domain/records';
import { isLiveInProject } from './conditions';
import type { Reader } from './database';
import { selectRecords } from './readRecords';
import { boxes } from './schema/recordTables';

/** Lists a project's boxes in natural order: "Box 2" before "Box 10". */
export function listBoxes(reader: Reader, projectId: string): Promise<Box[]> {
  return selectRecords(reader, 'box', { where: isLiveInProject(boxes, projectId), orderBy: [boxes.sortKey] });
}
