import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { List } from '../../components/List';
import { PartDraftNotices } from '../../components/parts/PartDraftNotices';
import { FreeTierBanner } from '../../components/pro/FreeTierBanner';
import { ProjectCard } from '../../components/projects/ProjectCard';
import { QueryView } from '../../components/QueryView';
import { BrandScreen } from '../../components/Screen';
import { useProjectSummaries } from '../../hooks/useProjects';
import { useSetting } from '../../store/settingsStore';

export function BuildsScreen() {
  const navigation = useNavigation();
  const summariesQuery = useProjectSummaries();
  const activeProjectId = useSetting('activeProjectId');
  const newBuildAction = {
    label: 'New build',
    icon: 'add',
    onPress: () => navigation.navigate('ProjectForm', {}),
  } as const;

  return (
    <BrandScreen overline="Fendertag" title="Your builds">
      <QueryView query={summariesQuery}>
        {(summaries) =>
          summaries.length === 0 ? (
            <EmptyState
              icon="car-sport-outline"
              title="Create your first build"
              message="Keep its parts, donors, photos and wiring in one place, with or without a signal."
              action={newBuildAction}
            />
          ) : (
            <>
              <List
                data={summaries}
                keyExtractor={({ project }) => project.id}
                ListHeaderComponent={<PartDraftNotices />}
                ListFooterComponent={<FreeTierBanner />}
                renderItem={({ item }) => (
                  <ProjectCard
                    summary={item}
                    isActive={item.project.id === activeProjectId}
                    onPress={() => navigation.navigate('ProjectHome', { projectId: item.project.id })}
                  />
                )}
              />
              <FloatingButton {...newBuildAction} />
            </>
          )
        }
      </QueryView>
    </BrandScreen>
  );
}
