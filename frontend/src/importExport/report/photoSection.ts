import { toCalendarDate } from '../../domain/calendarDate';
import { indexById, splitIntoBatches } from '../../domain/collections';
import type { ProgressContext } from '../../domain/progress';
import type { Photo } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { readScaledPhotoBase64, type PhotoFileServices } from '../../services/photoFiles';
import { markup, type Markup, type MarkupContent } from '../print/markup';
import { startStep } from '../print/startStep';
import type { ReportContext } from './reportContext';
import { renderDetail } from './reportElements';

export interface EmbeddedPhoto extends Photo {
  dataUri: string;
}

/** About 240 dots per inch at half the page width. */
const PHOTO_SIDE_PX = 880;
const PHOTOS_PER_ROW = 2;

/** Returns null for a file that is missing or unreadable, so that one photo does not block the report. */
export async function readPhotoDataUri(
  services: PhotoFileServices,
  photoId: string,
  maxSidePx: number,
): Promise<string | null> {
  const base64 = await readScaledPhotoBase64(services, photoId, maxSidePx).catch(() => null);
  return base64 === null ? null : `data:image/jpeg;base64,${base64}`;
}

/** Scales `photos` one at a time, and returns those that could be read. */
export async function embedPhotos(
  services: PhotoFileServices,
  photos: Photo[],
  context: ProgressContext,
): Promise<EmbeddedPhoto[]> {
  const embeddedPhotos: EmbeddedPhoto[] = [];
  for (const [index, photo] of photos.entries()) {
    await startStep(context, {
      label: `Adding photo ${index + 1} of ${photos.length}`,
      fraction: index / photos.length,
    });
    const dataUri = await readPhotoDataUri(services, photo.id, PHOTO_SIDE_PX);
    if (dataUri !== null) embeddedPhotos.push({ ...photo, dataUri });
  }
  return embeddedPhotos;
}

export function renderPhotos({ data, formatters, namesById }: ReportContext, photos: EmbeddedPhoto[]): MarkupContent {
  const { formatCount, formatDate } = formatters;
  const foldersById = indexById(data.photoFolders);

  function renderFigure({ dataUri, caption, takenAt, folderId }: EmbeddedPhoto): Markup {
    const folder = foldersById.get(folderId);
    const subject = folder && (namesById.get(folder.refId) ?? folder.name);
    const dateText = formatDate(toCalendarDate(new Date(takenAt)));
    return markup`<figure>
      <img src="${dataUri}" alt="">
      <figcaption><b>${caption ?? subject}</b>${renderDetail(joinDetails(dateText, caption && subject))}</figcaption>
    </figure>`;
  }

  const scopeText =
    photos.length < data.photos.length
      ? `${photos.length} of the build’s ${formatCount(data.photos.length, 'photo')}`
      : 'Every photo of the build';
  return [
    markup`<p class="introduction">${scopeText}, oldest first.</p>`,
    splitIntoBatches(photos, PHOTOS_PER_ROW).map(
      (row) => markup`<div class="unbreakable"><div class="photo-row">${row.map(renderFigure)}</div></div>`,
    ),
  ];
}
