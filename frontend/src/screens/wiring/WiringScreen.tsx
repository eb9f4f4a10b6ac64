import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { NameSheet } from '../../components/form/NameSheet';
import { List } from '../../components/List';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import { QueryView } from '../../components/QueryView';
import { RECORD_ICONS } from '../../components/recordIcons';
import { DiagramCard } from '../../components/wiring/DiagramCard';
import { diagramNameSchema } from '../../domain/forms/diagramForms';
import type { Diagram } from '../../domain/records';
import { useDiagramActions, useDiagrams } from '../../hooks/useDiagrams';
import { useDeleteRecords } from '../../hooks/useTrash';
import type { ProjectTabProps } from '../../navigation/routeTypes';

type OpenSheet = { kind: 'create' } | { kind: 'menu' | 'rename'; diagram: Diagram };

export function WiringScreen({ projectId }: ProjectTabProps) {
  const navigation = useNavigation();
  const diagramsQuery = useDiagrams(projectId);
  const { createDiagram, renameDiagram } = useDiagramActions();
  const deleteRecords = useDeleteRecords();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const nameSheetProps = { label: 'Name', nameSchema: diagramNameSchema, onClose: closeSheet };
  const addAction = { label: 'Add diagram', icon: 'add', onPress: () => setOpenSheet({ kind: 'create' }) } as const;

  async function createAndOpenDiagram(name: string) {
    const result = await createDiagram(projectId, name);
    if (!result.ok) return;
    closeSheet();
    navigation.navigate('Diagram', { diagramId: result.value.id });
  }

  async function saveName(diagram: Diagram, name: string) {
    if ((await renameDiagram(diagram.id, name)).ok) closeSheet();
  }

  function listMenuItems(diagram: Diagram): MenuItem[] {
    const deleteDiagram = () => deleteRecords('diagram', [diagram.id]);
    return [
      { label: 'Rename', icon: 'create-outline', onPress: () => setOpenSheet({ kind: 'rename', diagram }) },
      { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: deleteDiagram },
    ];
  }

  return (
    <>
      <QueryView query={diagramsQuery}>
        {(diagrams) =>
          diagrams.length === 0 ? (
            <EmptyState
              icon={RECORD_ICONS.diagram}
              title="No diagrams yet"
              message="Draw a circuit once, and you never have to trace those wires again."
              action={addAction}
            />
          ) : (
            <>
              <List
                data={diagrams}
                keyExtractor={(diagram) => diagram.id}
                renderItem={({ item }) => (
                  <DiagramCard
                    diagram={item}
                    onPress={() => navigation.navigate('Diagram', { diagramId: item.id })}
                    onOpenMenu={() => setOpenSheet({ kind: 'menu', diagram: item })}
                  />
                )}
              />
              <FloatingButton {...addAction} />
            </>
          )
        }
      </QueryView>
      {openSheet?.kind === 'create' && (
        <NameSheet {...nameSheetProps} title="New diagram" submitLabel="Create" onSubmit={createAndOpenDiagram} />
      )}
      {openSheet?.kind === 'rename' && (
        <NameSheet
          {...nameSheetProps}
          title="Rename diagram"
          initialName={openSheet.diagram.name}
          submitLabel="Save"
          onSubmit={(name) => saveName(openSheet.diagram, name)}
        />
      )}
      {openSheet?.kind === 'menu' && (
        <MenuSheet title={openSheet.diagram.name} items={listMenuItems(openSheet.diagram)} onClose={closeSheet} />
      )}
    </>
  );
}
