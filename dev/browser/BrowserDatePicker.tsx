import { Button } from '@fendertag/frontend/src/components/Button';
import { Sheet, SheetSection } from '@fendertag/frontend/src/components/Sheet';
import type { DatePickerProps } from '@fendertag/frontend/src/services/datePicker';
import { useAppTheme } from '@fendertag/frontend/src/theme/themes';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function DateInput({ mode, value, onConfirm }: DatePickerProps) {
  const { colors, dark, radii, sizes, spacing, typography } = useAppTheme();
  const [text, setText] = useState(format(value, INPUT_FORMATS[mode]));
  return (
    <SheetSection>
      <input
        type={mode}
        aria-label={`Choose a ${mode}`}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{
          height: sizes.touchTarget,
          paddingInline: spacing.medium,
          border: `1px solid ${colors.outline}`,
          borderRadius: radii.control,
          background: colors.surface,
          color: colors.onSurface,
          colorScheme: dark ? 'dark' : 'light',
          font: `${typography.body.fontSize}px Roboto, system-ui`,
        }}
      />
      <Button label="Done" disabled={text === ''} onPress={() => onConfirm(parse(text, INPUT_FORMATS[mode], value))} />
    </SheetSection>
  );
}

export function BrowserDatePicker(props: DatePickerProps) {
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <DateInput {...props} />
    </Sheet>
  );
}
