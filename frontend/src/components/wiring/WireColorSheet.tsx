import { useState } from 'react';
import { View } from 'react-native';

import {
  findColorName,
  formatWireColors,
  parseColorCode,
  WIRE_COLORS,
  type WireColors,
} from '../../domain/wiring/wireColors';
import { createStyles } from '../../theme/createStyles';
import { Button } from '../Button';
import { Chip, ChipGroup } from '../Chip';
import { Field } from '../form/Field';
import { Input } from '../form/Input';
import { Sheet, SheetBody, SheetSection } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { WireSwatch } from './WireSwatch';

interface WireColorSheetProps {
  title: string;
  initialColors: WireColors;
  /** Called after `onClose`. */
  onConfirm: (colors: WireColors) => void;
  onClose: () => void;
}

function getCustomCode(color: string | null): string {
  return color && !findColorName(color) ? color : '';
}

function ColorOptions({ initialColors, onConfirm, onClose }: WireColorSheetProps) {
  const styles = useStyles();
  const [colors, setColors] = useState(initialColors);
  const [editedField, setEditedField] = useState<keyof WireColors>('color');
  const [customCode, setCustomCode] = useState(getCustomCode(initialColors.color));
  const [error, setError] = useState<string>();
  const customColorResult = parseColorCode(customCode);

  function showColors(nextColors: WireColors, field: keyof WireColors) {
    setColors(nextColors);
    setEditedField(field);
    setCustomCode(getCustomCode(nextColors[field]));
    setError(undefined);
  }

  function changeCustomCode(text: string) {
    setCustomCode(text);
    setError(undefined);
    const result = parseColorCode(text);
    if (result.ok) setColors({ ...colors, [editedField]: result.value });
  }

  function confirmColors() {
    if (customCode.trim() !== '' && !customColorResult.ok) {
      setError(customColorResult.message);
      return;
    }
    onClose();
    onConfirm(colors);
  }

  return (
    <>
      <SheetBody>
        <ChipGroup>
          <Chip label="Main" isSelected={editedField === 'color'} onPress={() => showColors(colors, 'color')} />
          <Chip
            label="Stripe"
            isSelected={editedField === 'stripeColor'}
            onPress={() => showColors(colors, 'stripeColor')}
          />
          {colors.stripeColor && (
            <Chip
              role="button"
              icon="close"
              label="No stripe"
              onPress={() => showColors({ ...colors, stripeColor: null }, 'color')}
            />
          )}
        </ChipGroup>
        <View role="radiogroup" style={styles.grid}>
          {Object.entries(WIRE_COLORS).map(([name, color]) => {
            const optionColors = { ...colors, [editedField]: color };
            const isSelected = colors[editedField] === color;
            return (
              <Touchable
                key={name}
                role="radio"
                aria-checked={isSelected}
                onPress={() => showColors(optionColors, editedField)}
                style={[styles.option, isSelected && styles.selectedOption]}
              >
                <WireSwatch {...optionColors} />
                <Text variant="caption" style={styles.optionName}>
                  {name}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </SheetBody>
      <SheetSection>
        <Field label="Custom colour" error={error}>
          <Input
            aria-label="Custom colour"
            placeholder="Code, such as #0FB5AE"
            value={customCode}
            onChangeText={changeCustomCode}
            onSubmitEditing={confirmColors}
            hasError={error !== undefined}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
            leading={customColorResult.ok && <WireSwatch {...colors} />}
          />
        </Field>
        <Button label={`Use ${formatWireColors(colors)}`} onPress={confirmColors} />
      </SheetSection>
    </>
  );
}

/** Chooses a named or custom wire colour, and an optional stripe. */
export function WireColorSheet(props: WireColorSheetProps) {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <ColorOptions {...props} />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    width: '25%',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingVertical: spacing.small - 2,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  optionName: { textAlign: 'center' },
}));
