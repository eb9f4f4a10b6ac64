/**
 * Returns the entries of `current` that differ from `initial`. An edit saves only these, so that
 * untouched fields keep their stored value, including one that synced while the form was open.
 */
export function pickChangedFields<Fields extends object>(initial: NoInfer<Fields>, current: Fields): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key in current) {
    if (JSON.stringify(current[key]) !== JSON.stringify(initial[key])) changedFields[key] = current[key];
  }
  return changedFields;
}

export function hasChangedFields<Fields extends object>(initial: NoInfer<Fields>, current: Fields): boolean {
  return Object.keys(pickChangedFields(initial, current)).length > 0;
}
