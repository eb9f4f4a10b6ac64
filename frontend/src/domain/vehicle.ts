import { acceptValue, rejectValue, type ParseResult } from './parseResult';
import { normalizeSearchText } from './searchText';

/** The fields that identify a vehicle, shared by projects and donors. */
export interface Vehicle {
  year: number | null;
  make: string | null;
  model: string | null;
  vin: string | null;
  chassisNumber: string | null;
}

const MIN_YEAR = 1800;
const MAX_YEAR = 2100;
const VIN_STANDARD_YEAR = 1981;
const VIN_LENGTH = 17;

export function parseYear(text: string): ParseResult<number | null> {
  const trimmedText = text.trim();
  if (trimmedText === '') return acceptValue(null);
  if (!/^\d{4}$/.test(trimmedText)) return rejectValue('Enter all four digits, like 1969.');
  const year = Number(trimmedText);
  return year < MIN_YEAR || year > MAX_YEAR
    ? rejectValue(`Enter a year from ${MIN_YEAR} to ${MAX_YEAR}.`)
    : acceptValue(year);
}

/** Uppercases `text`, drops spaces and hyphens, and validates it for `year`. Empty text is null. */
export function parseVin(text: string, year: number | null): ParseResult<string | null> {
  const vin = text.toUpperCase().replace(/[\s\p{Pd}]/gu, '');
  if (vin === '') return acceptValue(null);
  if (!/^[A-Z0-9]+$/.test(vin)) return rejectValue('A VIN has only letters and digits.');

  if (year === null || year < VIN_STANDARD_YEAR) {
    return vin.length > VIN_LENGTH
      ? rejectValue(`A VIN has at most ${VIN_LENGTH} characters. This one has ${vin.length}.`)
      : acceptValue(vin);
  }
  if (vin.length !== VIN_LENGTH) {
    return rejectValue(`A VIN from ${VIN_STANDARD_YEAR} on has ${VIN_LENGTH} characters. This one has ${vin.length}.`);
  }
  if (/[IOQ]/.test(vin)) {
    return rejectValue(`A VIN from ${VIN_STANDARD_YEAR} on has no I, O or Q. Check for a 1 or a 0.`);
  }
  return acceptValue(vin);
}

/** Returns "1969 Marlin Coupe", omitting the fields that are null. */
export function formatVehicleName({ year, make, model }: Pick<Vehicle, 'year' | 'make' | 'model'>): string {
  return [year, make, model].filter(Boolean).join(' ');
}

export function formatVehicleNumber({ vin, chassisNumber }: Vehicle): string | null {
  if (vin) return `VIN ${vin}`;
  return chassisNumber ? `No. ${chassisNumber}` : null;
}

/** Finds the candidate with the same VIN or, failing that, the same year, make and model. */
export function findMatchingVehicle<Candidate extends Vehicle>(
  vehicle: Vehicle,
  candidates: Candidate[],
): Candidate | undefined {
  const normalizedName = normalizeSearchText(formatVehicleName(vehicle));
  return (
    candidates.find((candidate) => vehicle.vin !== null && candidate.vin === vehicle.vin) ??
    candidates.find((candidate) => normalizeSearchText(formatVehicleName(candidate)) === normalizedName)
  );
}
