import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { matchesSearchQuery } from '../../domain/searchText';
import { joinDetails } from '../../domain/text';
import { listConnections } from '../../domain/wiring/connections';
import type { DiagramContent } from '../../domain/wiring/diagramContent';
import { useFormatters } from '../../hooks/useFormatters';
import { CardSegment, getGroupedRowPosition } from '../Card';
import { EmptyState } from '../EmptyState';
import { List } from '../List';
import { RECORD_ICONS } from '../recordIcons';
import { Row, type RowProps } from '../Row';
import { SearchField } from '../SearchField';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { WireSwatch } from './WireSwatch';

interface ListEntry {
  id: string;
  section: string;
  searchText: string;
  rowProps: RowProps;
}

function useListEntries(content: DiagramContent): ListEntry[] {
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const diagramId = content.diagram.id;

  const wireEntries = listConnections(content).map(({ wire, from, to, colorName }) => {
    const caption = joinDetails(colorName, wire.gauge, wire.label);
    const description = `${from} to ${to}, ${caption}`;
    const rowProps = {
      'aria-label': description,
      leading: <WireSwatch color={wire.color} stripeColor={wire.stripeColor} />,
      title: from,
      subtitle: <Text>{`to ${to}`}</Text>,
      caption,
      onPress: () => navigation.navigate('WireForm', { diagramId, wireId: wire.id }),
    };
    return { id: wire.id, section: 'Wires', searchText: description, rowProps };
  });

  const componentEntries = content.components.map(({ id, label, pinCount }) => {
    const rowProps = {
      icon: RECORD_ICONS.diagramComponent,
      title: label,
      subtitle: formatCount(pinCount, 'pin'),
      onPress: () => navigation.navigate('ComponentForm', { diagramId, componentId: id }),
    };
    return { id, section: 'Components', searchText: label, rowProps };
  });

  const noteEntries = content.notes.map(({ id, text }) => {
    const rowProps = {
      icon: RECORD_ICONS.canvasNote,
      title: text,
      onPress: () => navigation.navigate('CanvasNoteForm', { diagramId, noteId: id }),
    };
    return { id, section: 'Notes', searchText: text, rowProps };
  });

  return [...wireEntries, ...componentEntries, ...noteEntries];
}

/** A whole diagram as rows, so that it can be read and edited without the canvas. */
export function ConnectionList({ content }: { content: DiagramContent }) {
  const [searchQuery, setSearchQuery] = useState('');
  const entries = useListEntries(content).filter(
    ({ searchText }) => searchQuery === '' || matchesSearchQuery(searchText, searchQuery),
  );
  return (
    <List
      data={entries}
      keyExtractor={(entry) => entry.id}
      ListHeaderComponent={
        <SearchField label="Find a colour or pin" value={searchQuery} onChangeText={setSearchQuery} />
      }
      ListEmptyComponent={<EmptyState icon="search-outline" title="Nothing matches" message="Try fewer words." />}
      renderItem={({ item, index }) => {
        const position = getGroupedRowPosition(entries, index, (entry) => entry.section);
        return (
          <>
            {position.isFirst && <SectionHeader title={item.section} />}
            <CardSegment {...position}>
              <Row {...item.rowProps} />
            </CardSegment>
          </>
        );
      }}
    />
  );
}
