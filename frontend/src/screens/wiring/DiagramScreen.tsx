import { IconButton } from '../../components/IconButton';
import { DeletedState, QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { DiagramEditor } from '../../components/wiring/DiagramEditor';
import { combineQueries } from '../../hooks/useDatabaseQuery';
import { useDiagramContent, useSavedViewport } from '../../hooks/useDiagrams';
import type { ScreenProps } from '../../navigation/routeTypes';

export function DiagramScreen({ route, navigation }: ScreenProps<'Diagram'>) {
  const { diagramId, focusedRecordId } = route.params;
  const contentQuery = useDiagramContent(diagramId);
  const query = combineQueries(contentQuery, useSavedViewport(diagramId));
  const diagram = contentQuery.data?.diagram;
  const openConnections = () => navigation.navigate('Connections', { diagramId });

  function clearFocus() {
    if (focusedRecordId) navigation.setParams({ focusedRecordId: undefined });
  }

  return (
    <Screen
      title={diagram?.name ?? 'Diagram'}
      headerActions={diagram && <IconButton icon="list-outline" label="Connection list" onPress={openConnections} />}
    >
      <QueryView query={query}>
        {([content, savedViewport]) =>
          content ? (
            <DiagramEditor
              key={diagramId}
              content={content}
              savedViewport={savedViewport}
              focusedRecordId={focusedRecordId}
              onClearFocus={clearFocus}
            />
          ) : (
            <DeletedState recordLabel="diagram" />
          )
        }
      </QueryView>
    </Screen>
  );
}
