import type { FieldsOf } from './records';

export type SpreadsheetDonor = Omit<FieldsOf<'donor'>, 'projectId' | 'notes'>;

/** A part as one row of a spreadsheet holds it: with its category, box and donor by value instead of by id. */
export interface SpreadsheetPart extends Omit<FieldsOf<'part'>, 'projectId' | 'categoryId' | 'boxId' | 'donorId'> {
  categoryName: string | null;
  boxName: string | null;
  donor: SpreadsheetDonor | null;
}
