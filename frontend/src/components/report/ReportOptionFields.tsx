import { toggleItem } from '../../domain/collections';
import { PAPER_FORMATS, PAPER_SIZES } from '../../domain/paper';
import {
  exceedsRowLimit,
  MAX_REPORT_PHOTOS,
  MAX_REPORT_ROWS,
  REPORT_SECTION_LABELS,
  REPORT_SECTIONS,
  type ReportCounts,
  type ReportOptions,
  type ReportSection,
} from '../../domain/report';
import { useFormatters } from '../../hooks/useFormatters';
import { RowGroup } from '../Card';
import { Chip, ChipGroup } from '../Chip';
import { Field } from '../form/Field';
import type { IconName } from '../Icon';
import { Notice } from '../Notice';
import { RECORD_ICONS } from '../recordIcons';
import { VerticalStack } from '../Stack';
import { SwitchRow } from '../SwitchRow';

interface ReportOptionFieldsProps {
  options: ReportOptions;
  counts: ReportCounts;
  onChange: (changes: Partial<ReportOptions>) => void;
}

const SECTION_ICONS: Record<ReportSection, IconName> = {
  statistics: 'stats-chart-outline',
  parts: RECORD_ICONS.part,
  donors: RECORD_ICONS.donor,
  history: RECORD_ICONS.modification,
  boxes: RECORD_ICONS.box,
  clearance: RECORD_ICONS.clearanceCheck,
  wiring: RECORD_ICONS.diagram,
  photos: RECORD_ICONS.photo,
};

export function ReportOptionFields({
  options: { sections, paperSize, hideMoney },
  counts,
  onChange,
}: ReportOptionFieldsProps) {
  const { formatCount, formatNumber, isMoneyHidden } = useFormatters();

  function renderSectionSwitch(section: ReportSection) {
    const { title, singular, plural } = REPORT_SECTION_LABELS[section];
    const isEmpty = counts[section] === 0;
    return (
      <SwitchRow
        key={section}
        icon={SECTION_ICONS[section]}
        title={title}
        subtitle={isEmpty ? 'Nothing yet' : formatCount(counts[section], singular, plural)}
        disabled={isEmpty}
        isOn={!isEmpty && sections.includes(section)}
        onChange={() => onChange({ sections: toggleItem(sections, section) })}
      />
    );
  }

  return (
    <VerticalStack>
      {exceedsRowLimit(sections, counts) && (
        <Notice
          tone="warning"
          message={`One report holds up to ${formatNumber(MAX_REPORT_ROWS)} rows. Turn off a long section.`}
        />
      )}
      {sections.includes('photos') && counts.photos > MAX_REPORT_PHOTOS && (
        <Notice
          icon="images-outline"
          message={`The report holds ${MAX_REPORT_PHOTOS} of your ${formatNumber(counts.photos)} photos: those with captions first, then others from across the build.`}
        />
      )}
      <RowGroup>
        <SwitchRow
          icon="eye-off-outline"
          title="Hide money"
          subtitle={isMoneyHidden ? 'Hidden everywhere, in Settings' : 'In this report only'}
          disabled={isMoneyHidden}
          isOn={isMoneyHidden || hideMoney}
          onChange={(isOn) => onChange({ hideMoney: isOn })}
        />
      </RowGroup>
      <Field label="Paper size">
        <ChipGroup>
          {PAPER_SIZES.map((size) => (
            <Chip
              key={size}
              label={PAPER_FORMATS[size].label}
              isSelected={size === paperSize}
              onPress={() => onChange({ paperSize: size })}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field label="Sections">
        <RowGroup>{REPORT_SECTIONS.map(renderSectionSwitch)}</RowGroup>
      </Field>
    </VerticalStack>
  );
}
