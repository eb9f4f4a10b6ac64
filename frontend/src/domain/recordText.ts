import type { FieldsOf, Modification, RecordOf, RecordType } from './records';
import { formatVehicleName } from './vehicle';

/** The text that names a record and the other text that search covers. It never includes a price. */
export interface RecordText {
  title: string;
  details: (string | null)[];
}

export const RECORD_LABELS: Record<RecordType, { singular: string; plural: string }> = {
  project: { singular: 'Build', plural: 'Builds' },
  category: { singular: 'Category', plural: 'Categories' },
  donor: { singular: 'Donor', plural: 'Donors' },
  box: { singular: 'Box', plural: 'Boxes' },
  part: { singular: 'Part', plural: 'Parts' },
  modification: { singular: 'History entry', plural: 'History entries' },
  clearanceCheck: { singular: 'Clearance check', plural: 'Clearance checks' },
  photoFolder: { singular: 'Folder', plural: 'Folders' },
  photo: { singular: 'Photo', plural: 'Photos' },
  diagram: { singular: 'Diagram', plural: 'Diagrams' },
  diagramComponent: { singular: 'Component', plural: 'Components' },
  wire: { singular: 'Wire', plural: 'Wires' },
  canvasNote: { singular: 'Diagram note', plural: 'Diagram notes' },
  task: { singular: 'Task', plural: 'Tasks' },
  reminder: { singular: 'Reminder', plural: 'Reminders' },
};

export function formatClearanceName({ pointA, pointB }: Pick<FieldsOf<'clearanceCheck'>, 'pointA' | 'pointB'>): string {
  return `${pointA} to ${pointB}`;
}

/** Returns the identifying text that an edit replaced, so that a former part number stays searchable. */
function listReplacedTexts({ fieldChanges }: Modification): (string | null)[] {
  return fieldChanges.map((change) =>
    change.field === 'name' || change.field === 'partNumber' || change.field === 'supplier' ? change.oldValue : null,
  );
}

const TEXT_GETTERS: { [Type in RecordType]: (record: RecordOf<Type>) => RecordText } = {
  project: (project) => ({
    title: project.name,
    details: [formatVehicleName(project), project.vin, project.chassisNumber, project.notes],
  }),
  category: ({ name }) => ({ title: name, details: [] }),
  donor: (donor) => ({ title: formatVehicleName(donor), details: [donor.vin, donor.chassisNumber, donor.notes] }),
  box: ({ name, location }) => ({ title: name, details: [location] }),
  part: ({ name, partNumber, supplier, notes }) => ({
    title: name,
    // The unspaced part number lets "wp775" and "WP-775" match "WP 775".
    details: [partNumber, supplier, notes, partNumber?.includes(' ') ? partNumber.replaceAll(' ', '') : null],
  }),
  modification: (modification) => ({ title: modification.description, details: listReplacedTexts(modification) }),
  clearanceCheck: (check) => ({ title: formatClearanceName(check), details: [check.notes] }),
  photoFolder: ({ name }) => ({ title: name, details: [] }),
  photo: ({ caption }) => ({ title: caption ?? '', details: [] }),
  diagram: ({ name }) => ({ title: name, details: [] }),
  diagramComponent: ({ label, pinLabels }) => ({ title: label, details: pinLabels }),
  wire: ({ label }) => ({ title: label ?? '', details: [] }),
  canvasNote: ({ text }) => ({ title: text, details: [] }),
  task: ({ title, neededItems }) => ({ title, details: neededItems.map((item) => item.text) }),
  reminder: ({ title }) => ({ title, details: [] }),
};

export function getRecordText<Type extends RecordType>(type: Type, record: RecordOf<Type>): RecordText {
  return TEXT_GETTERS[type](record);
}
