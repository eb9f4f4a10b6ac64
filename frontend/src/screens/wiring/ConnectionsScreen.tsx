import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { DeletedState, QueryView } from '../../components/QueryView';
import { RECORD_ICONS } from '../../components/recordIcons';
import { Screen } from '../../components/Screen';
import { ConnectionList } from '../../components/wiring/ConnectionList';
import { isDiagramEmpty, type DiagramContent } from '../../domain/wiring/diagramContent';
import { useDiagramContent } from '../../hooks/useDiagrams';
import type { ScreenProps } from '../../navigation/routeTypes';

export function ConnectionsScreen({ route, navigation }: ScreenProps<'Connections'>) {
  const { diagramId } = route.params;
  const contentQuery = useDiagramContent(diagramId);

  function renderContent(content: DiagramContent | null) {
    if (!content) return <DeletedState recordLabel="diagram" />;
    if (isDiagramEmpty(content)) {
      return (
        <EmptyState
          icon={RECORD_ICONS.wire}
          title="Nothing to connect yet"
          message="Add components to the diagram, and their wires are listed here."
          action={{ label: 'Back to the diagram', onPress: navigation.goBack }}
        />
      );
    }
    return (
      <>
        <ConnectionList content={content} />
        {content.components.length > 0 && (
          <FloatingButton label="Add wire" icon="add" onPress={() => navigation.navigate('WireForm', { diagramId })} />
        )}
      </>
    );
  }

  return (
    <Screen title="Connections">
      <QueryView query={contentQuery}>{renderContent}</QueryView>
    </Screen>
  );
}
