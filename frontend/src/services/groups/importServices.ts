import type { Archiver } from '../archiver';
import type { DocumentPicker } from '../documentPicker';

export interface ImportServices {
  documentPicker: DocumentPicker;
  archiver: Archiver;
}
