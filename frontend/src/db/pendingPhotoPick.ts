import type { PhotoTarget, StagedPhoto } from '../domain/photos';
import type { Transaction } from './database';
import { defineLocalValue } from './localValues';
import { findPartDraft, savePartDraft, type PartDraftTarget } from './partDrafts';
import { attachPhotos } from './photos';
import { findLiveRecord } from './readRecords';

export interface PhotoDestination {
  projectId: string;
  target: PhotoTarget;
  /** Set by the part form, whose draft takes precedence over `target`. */
  draftTarget?: PartDraftTarget;
}

/** Stored before the camera or library opens, because Android can kill the app while it is in the background. */
export const pendingPhotoPick = defineLocalValue<PhotoDestination>('pendingPhotoPick');

/** Files a photo that was picked before the app was killed: in its draft, with its target, or else in the project. */
export async function fileRecoveredPhoto(
  transaction: Transaction,
  { projectId, target, draftTarget }: PhotoDestination,
  photo: StagedPhoto,
): Promise<void> {
  const draft = draftTarget && (await findPartDraft(transaction, draftTarget));
  if (draft) {
    const formValues = { ...draft.formValues, photos: [...draft.formValues.photos, photo] };
    return savePartDraft(transaction, { ...draft, formValues });
  }
  const isTargetLive = (await findLiveRecord(transaction, target.type, target.id)) !== null;
  await attachPhotos(transaction, isTargetLive ? target : { type: 'project', id: projectId }, [photo]);
}
