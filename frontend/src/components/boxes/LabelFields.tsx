import { splitIntoBatches } from '../../domain/collections';
import { PAPER_FORMATS } from '../../domain/paper';
import { joinDetails } from '../../domain/text';
import {
  getSlotCount,
  LABEL_SHEET_IDS,
  LABEL_SHEETS,
  type LabelSheet,
  type LabelSheetId,
} from '../../importExport/labels/labelSheets';
import { createStyles } from '../../theme/createStyles';
import { SelectField } from '../form/SelectField';
import { PickerSheet } from '../PickerSheet';
import { Sheet, SheetBody } from '../Sheet';
import { HorizontalStack, VerticalStack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const SHEET_OPTIONS = LABEL_SHEET_IDS.map((sheetId) => {
  const sheet = LABEL_SHEETS[sheetId];
  const description = joinDetails(
    `${getSlotCount(sheet)} per sheet`,
    `${Math.round(sheet.label.width)} × ${Math.round(sheet.label.height)} mm`,
    sheet.hasCutLines ? 'cut lines' : PAPER_FORMATS[sheet.paperSize].label,
  );
  return { value: sheetId, label: sheet.name, description };
});

export function LabelSheetField({
  sheetId,
  onChange,
}: {
  sheetId: LabelSheetId;
  onChange: (id: LabelSheetId) => void;
}) {
  return (
    <SelectField
      label="Label sheet"
      valueText={LABEL_SHEETS[sheetId].name}
      renderPicker={(closePicker) => (
        <PickerSheet
          title="Label sheet"
          options={SHEET_OPTIONS}
          selectedValue={sheetId}
          onSelect={onChange}
          onClose={closePicker}
        />
      )}
    />
  );
}

interface StartSlotProps {
  sheet: LabelSheet;
  startIndex: number;
  onChange: (startIndex: number) => void;
}

function SlotGrid({ sheet, startIndex, onChange }: StartSlotProps) {
  const styles = useStyles();
  const slotIndexes = Array.from({ length: getSlotCount(sheet) }, (_slot, index) => index);
  return (
    <VerticalStack gap="tiny">
      {splitIntoBatches(slotIndexes, sheet.columnCount).map((rowIndexes) => (
        <HorizontalStack key={rowIndexes[0]} gap="tiny">
          {rowIndexes.map((index) => (
            <Touchable
              key={index}
              role="radio"
              aria-label={`Label ${index + 1}`}
              aria-checked={index === startIndex}
              onPress={() => onChange(index)}
              style={[styles.slot, index < startIndex && styles.usedSlot, index === startIndex && styles.startSlot]}
            >
              <Text variant="row" color={index === startIndex ? 'onPrimary' : 'onSurface'}>
                {index + 1}
              </Text>
            </Touchable>
          ))}
        </HorizontalStack>
      ))}
    </VerticalStack>
  );
}

export function StartSlotField({ sheet, startIndex, onChange }: StartSlotProps) {
  return (
    <SelectField
      label="Start at"
      valueText={`Label ${startIndex + 1}`}
      icon="grid-outline"
      renderPicker={(closePicker) => (
        <Sheet title="Start at" onClose={closePicker}>
          <SheetBody>
            <Text color="onSurfaceVariant">Tap the first label left on your sheet.</Text>
            <SlotGrid
              sheet={sheet}
              startIndex={startIndex}
              onChange={(index) => {
                closePicker();
                onChange(index);
              }}
            />
          </SheetBody>
        </Sheet>
      )}
    />
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  slot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceVariant,
  },
  usedSlot: { borderStyle: 'dashed', backgroundColor: colors.surface },
  startSlot: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
