import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PartDetail } from '../../db/partDetail';
import { getPartPrice, getUnitPrice } from '../../domain/money';
import { PART_STATUS_LABELS } from '../../domain/partStatus';
import { NO_CATEGORY_LABEL } from '../../domain/projectTypes';
import type { Part } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { usePartActions } from '../../hooks/useParts';
import { PartBoxRow } from '../boxes/PartBoxRow';
import { RowGroup } from '../Card';
import { DonorLink } from '../donors/DonorLink';
import { Icon } from '../Icon';
import { MoneyText } from '../MoneyText';
import { DetailRow } from '../Row';
import { VerticalStack } from '../Stack';
import { StatTile, StatTileGroup } from '../StatTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { StatusBadge } from './StatusBadge';
import { StatusPickerSheet } from './StatusPickerSheet';

const EMPTY_VALUE = '–';

function StatusButton({ part }: { part: Part }) {
  const { updateParts } = usePartActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Status: ${PART_STATUS_LABELS[part.status]}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.statusButton}
      >
        <StatusBadge status={part.status} />
        <Icon name="chevron-down" size="smallIcon" color="onSurfaceVariant" />
      </Touchable>
      {isPickerOpen && (
        <StatusPickerSheet
          selectedValue={part.status}
          onSelect={(status) => updateParts([part.id], { status })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** The name, status, figures, donor, box and reference fields of Part detail. */
export function PartOverview({ detail: { part, category, donor, box } }: { detail: PartDetail }) {
  const { formatDate, formatMoney, formatNumber, formatWeight } = useFormatters();
  const price = getPartPrice(part);
  const unitPrice = getUnitPrice(price, part.quantity);
  return (
    <VerticalStack>
      <View>
        <Text variant="detail" color="onSurfaceVariant">
          {category?.name ?? NO_CATEGORY_LABEL}
        </Text>
        <View style={styles.titleRow}>
          <Text role="heading" variant="hero" selectable style={styles.name}>
            {part.name}
          </Text>
          <StatusButton part={part} />
        </View>
      </View>
      <StatTileGroup>
        <StatTile
          icon="pricetag"
          label="Price"
          value={price ? <MoneyText variant="row" amounts={[price]} /> : EMPTY_VALUE}
        />
        <StatTile
          icon="barbell"
          label="Weight"
          value={part.weightGrams === null ? EMPTY_VALUE : formatWeight(part.weightGrams)}
        />
        <StatTile
          icon="calendar"
          label="Installed"
          value={part.installDate ? formatDate(part.installDate) : EMPTY_VALUE}
        />
      </StatTileGroup>
      {donor && <DonorLink donor={donor} />}
      <RowGroup>
        {box && <PartBoxRow box={box} />}
        {part.partNumber !== null && <DetailRow icon="barcode-outline" label="Part number" value={part.partNumber} />}
        {part.supplier !== null && <DetailRow icon="storefront-outline" label="Supplier" value={part.supplier} />}
        <DetailRow
          icon="copy-outline"
          label="Quantity"
          value={joinDetails(formatNumber(part.quantity), unitPrice && `${formatMoney(unitPrice)} each`)}
        />
      </RowGroup>
    </VerticalStack>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  name: { flexShrink: 1 },
  statusButton: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
