import type { Page } from '@playwright/test';

import { getButton, pressButtons } from '../support/interactions';
import { importFiles, openNewProjectPhotos, openSamplePhotos, selectOuterPhotos } from '../support/photoInteractions';
import { FRESH_INSTALL, type ScreenState } from './screenState';

/** The name of a button to press, or any other interaction. */
type Step = string | RegExp | ((page: Page) => Promise<unknown>);

const PROJECT_FOLDER = /general photo/;
const COVER_PHOTO = /^Back from the paint shop/;

/** A state reached by `steps` from the Photos tab of the sample. */
function createPhotoState(name: string, route: string, ...steps: Step[]): ScreenState {
  async function openScreen(page: Page) {
    await openSamplePhotos(page);
    for (const step of steps) await (typeof step === 'function' ? step(page) : pressButtons(page, step));
  }
  return { name, route, open: openScreen };
}

async function importDamagedFile(page: Page) {
  await importFiles(page, { name: 'IMG_0412.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('damaged') });
  await getButton(page, 'OK').waitFor();
}

export const PHOTO_SCREENS: ScreenState[] = [
  createPhotoState('photos', 'Photos'),
  { name: 'photos-empty', route: 'Photos', params: FRESH_INSTALL, open: openNewProjectPhotos },
  createPhotoState('photos-timeline', 'Photos', (page) => page.getByRole('radio', { name: 'Timeline' }).click()),
  {
    ...createPhotoState('photos-camera-denied', 'Photos', 'Add photos', 'Take a photo', (page) =>
      getButton(page, 'Open settings').waitFor(),
    ),
    params: { camera: 'denied' },
  },
  createPhotoState('photos-unreadable', 'Photos', importDamagedFile),
  createPhotoState('photo-group', 'FolderGroup', /in Engine$/),
  createPhotoState('photo-folder', 'PhotoFolder', 'Alternator, 3 photos'),
  createPhotoState('photo-selection', 'PhotoFolder', 'Alternator, 3 photos', selectOuterPhotos),
  createPhotoState('photo-move', 'PhotoFolder', PROJECT_FOLDER, selectOuterPhotos, 'Move', 'A folder'),
  createPhotoState('photo-viewer', 'PhotoViewer', PROJECT_FOLDER, COVER_PHOTO),
  createPhotoState('photo-caption', 'PhotoViewer', PROJECT_FOLDER, COVER_PHOTO, /paint shop.*\d:\d\d/),
  createPhotoState('photo-compare-picker', 'ComparePicker', 'Compare', (page) =>
    page.getByRole('checkbox').first().click(),
  ),
  createPhotoState('photo-compare', 'Compare', PROJECT_FOLDER, selectOuterPhotos, 'Compare'),
  createPhotoState(
    'photo-compare-side-by-side',
    'Compare',
    PROJECT_FOLDER,
    selectOuterPhotos,
    'Compare',
    'Side by side',
  ),
];
