import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { findLinkTarget, type LinkTarget } from '../db/linkTargets';
import { parseDeepLink, type DeepLink } from '../domain/deepLinks';
import { RECORD_LABELS } from '../domain/recordText';
import { useDatabase } from '../hooks/useDatabase';
import { useErrorReporter } from '../hooks/useErrorReporter';
import { useServices } from '../hooks/useServices';
import { showMessage } from '../store/messageStore';
import { useSetting } from '../store/settingsStore';
import type { RootStackParams } from './routeTypes';

type StackRoute = {
  [Name in keyof RootStackParams]: { name: Name; params: RootStackParams[Name] };
}[keyof RootStackParams];

/** Returns the screens above Builds. A record's project is among them, so that Back leads to it. */
function buildRoutes({ type, record }: LinkTarget): StackRoute[] {
  switch (type) {
    case 'project':
      return [{ name: 'ProjectHome', params: { projectId: record.id } }];
    case 'part':
      return [
        { name: 'ProjectHome', params: { projectId: record.projectId } },
        { name: 'PartDetail', params: { partId: record.id } },
      ];
    case 'task':
      return [
        { name: 'ProjectHome', params: { projectId: record.projectId, screen: 'Board' } },
        { name: 'TaskForm', params: { projectId: record.projectId, taskId: record.id } },
      ];
  }
}

function describeMissingTarget({ type }: DeepLink): string {
  return type === 'active'
    ? 'No build is active. Open one to make it active.'
    : `That ${RECORD_LABELS[type].singular.toLowerCase()} isn’t on this device.`;
}

/** Opens every `fendertag://` URL, whichever source delivers it, at a cold start too. */
export function DeepLinkHandler() {
  const navigation = useNavigation();
  const database = useDatabase();
  const { appLinks, notifier, systemSearchLinks } = useServices();
  const activeProjectId = useSetting('activeProjectId');
  const reportError = useErrorReporter();

  const openUrl = useEffectEvent(async (url: string | null) => {
    const link = url && parseDeepLink(url);
    if (!link) return;
    const target = await database.read((reader) => findLinkTarget(reader, link, activeProjectId));
    // A form with unsaved edits intercepts the reset and asks first.
    navigation.reset({ routes: [{ name: 'Main' }, ...(target ? buildRoutes(target) : [])] });
    if (!target) showMessage(describeMissingTarget(link));
  });
  const reportFailure = useEffectEvent((error: unknown) => reportError(error, 'That link didn’t open.'));

  useEffect(() => {
    const sources = [appLinks, notifier, systemSearchLinks];
    const unsubscribers = sources.map((source) => source.subscribe((url) => void openUrl(url).catch(reportFailure)));
    for (const source of sources) source.getInitialUrl().then(openUrl).catch(reportFailure);
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [appLinks, notifier, systemSearchLinks]);

  return null;
}
