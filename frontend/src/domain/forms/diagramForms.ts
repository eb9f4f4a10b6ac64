import { z } from 'zod';

import { acceptValue, rejectValue, type ParseResult } from '../parseResult';
import type { DiagramComponent, Wire } from '../records';
import { MAX_PIN_COUNT, validateWireEnds, type WireEnds } from '../wiring/pins';
import { DEFAULT_WIRE_COLORS, type WireColors } from '../wiring/wireColors';
import { createRequiredTextSchema, notesSchema, optionalTextSchema, parseField, unwrapField } from './fieldSchemas';

/** Keeps a component with every pin named within one 64 KiB sync record. */
const MAX_PIN_LABEL_LENGTH = 60;
const DEFAULT_PIN_COUNT = 2;

export const diagramNameSchema = createRequiredTextSchema('Give the diagram a name.');

export const canvasNoteFormSchema = z.object({ text: notesSchema.min(1, 'Write the note first.') });

const componentLabelSchema = createRequiredTextSchema('Give the component a label.');
const pinLabelSchema = z
  .string()
  .trim()
  .max(MAX_PIN_LABEL_LENGTH, `Keep this to ${MAX_PIN_LABEL_LENGTH} characters.`)
  .pipe(optionalTextSchema);

export function parsePinCount(text: string): ParseResult<number> {
  const pinCount = /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
  return pinCount >= 1 && pinCount <= MAX_PIN_COUNT
    ? acceptValue(pinCount)
    : rejectValue(`Enter a whole number from 1 to ${MAX_PIN_COUNT}.`);
}

export const componentFormSchema = z
  .object({ label: z.string(), pinCount: z.string(), pinLabels: z.array(z.string()), partId: z.string().nullable() })
  .transform((values, context) => {
    const pinCountResult = parsePinCount(values.pinCount);
    return {
      label: unwrapField(context, 'label', parseField(componentLabelSchema, values.label)),
      pinCount: unwrapField(context, 'pinCount', pinCountResult),
      pinLabels: values.pinLabels
        .slice(0, pinCountResult.ok ? pinCountResult.value : 0)
        .map((text, index) => unwrapField(context, `pinLabels.${index}`, parseField(pinLabelSchema, text)) ?? ''),
      partId: values.partId,
    };
  });

export type ComponentFormValues = z.input<typeof componentFormSchema>;
export type ComponentInput = z.output<typeof componentFormSchema>;

/** The form holds a name for every possible pin, so retyping the pin count loses none. */
export function createComponentFormValues(component: DiagramComponent | null): ComponentFormValues {
  return {
    label: component?.label ?? '',
    pinCount: String(component?.pinCount ?? DEFAULT_PIN_COUNT),
    pinLabels: Array.from({ length: MAX_PIN_COUNT }, (_, index) => component?.pinLabels[index] ?? ''),
    partId: component?.partId ?? null,
  };
}

const componentIdSchema = z.string().nullable().pipe(z.string('Choose a component.'));
const pinSchema = z.number().nullable().pipe(z.number('Choose a pin.'));

const wireFieldsSchema = z.object({
  fromComponentId: componentIdSchema,
  fromPin: pinSchema,
  toComponentId: componentIdSchema,
  toPin: pinSchema,
  colors: z.custom<WireColors>(),
  gauge: optionalTextSchema,
  label: optionalTextSchema,
});

export function createWireFormSchema(otherWires: WireEnds[]) {
  return wireFieldsSchema.transform(({ colors, ...fields }, context) => {
    const message = validateWireEnds(fields, otherWires);
    if (message) context.addIssue({ code: 'custom', path: ['toPin'], message });
    return { ...fields, ...colors };
  });
}

export type WireFormValues = z.input<typeof wireFieldsSchema>;
export type WireInput = z.output<ReturnType<typeof createWireFormSchema>>;

export function createWireFormValues(wire: Wire | null): WireFormValues {
  return {
    fromComponentId: wire?.fromComponentId ?? null,
    fromPin: wire?.fromPin ?? null,
    toComponentId: wire?.toComponentId ?? null,
    toPin: wire?.toPin ?? null,
    colors: wire ? { color: wire.color, stripeColor: wire.stripeColor } : DEFAULT_WIRE_COLORS,
    gauge: wire?.gauge ?? '',
    label: wire?.label ?? '',
  };
}
