import type { FileFormat, FormatQuestion } from '../../importExport/csv/fileFormat';
import { Card } from '../Card';
import { Chip, ChipGroup } from '../Chip';
import { VerticalStack } from '../Stack';
import { Text } from '../Text';
import { useCellFormatter } from './useCellFormatter';

type QuestionTexts = { [Key in keyof FileFormat]: { title: string; labels: Record<FileFormat[Key], string> } };

const QUESTION_TEXTS: QuestionTexts = {
  priceBasis: {
    title: 'Is a price for one item or the whole row?',
    labels: { unit: 'One item', total: 'Whole row' },
  },
  dateOrder: {
    title: 'Does the day or the month come first?',
    labels: { dayFirst: 'Day first', monthFirst: 'Month first' },
  },
  decimalSeparator: {
    title: 'How does this file write decimals?',
    labels: { '.': 'With a point', ',': 'With a comma' },
  },
};

interface FormatQuestionCardProps {
  question: FormatQuestion;
  answers: Partial<FileFormat>;
  onAnswer: (answer: Partial<FileFormat>) => void;
}

export function FormatQuestionCard({ question: { key, rowNumber, text }, answers, onAnswer }: FormatQuestionCardProps) {
  const formatCell = useCellFormatter();
  const { title, labels } = QUESTION_TEXTS[key];
  return (
    <Card isPadded>
      <VerticalStack gap="tiny">
        <Text role="heading" variant="row">
          {title}
        </Text>
        <Text variant="detail" color="onSurfaceVariant">
          Row {rowNumber}: {key === 'dateOrder' ? text : formatCell(text)}
        </Text>
        <ChipGroup>
          {Object.entries(labels).map(([value, label]) => (
            <Chip
              key={value}
              label={label}
              isSelected={answers[key] === value}
              onPress={() => onAnswer({ [key]: value })}
            />
          ))}
        </ChipGroup>
      </VerticalStack>
    </Card>
  );
}
