/** The outcome of parsing typed text. `message` is shown to the builder under the field. */
export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; message: string };

export function acceptValue<Value>(value: Value): ParseResult<Value> {
  return { ok: true, value };
}

export function rejectValue(message: string): ParseResult<never> {
  return { ok: false, message };
}
