import type { ProjectType } from '../domain/projectTypes';

/** The colours of the illustration that stands in for a project's cover photo. */
export const COVER_COLORS: Record<ProjectType, { background: string; foreground: string }> = {
  car: { background: '#614643', foreground: '#E3C1BB' },
  truck: { background: '#5F5343', foreground: '#E0CFB8' },
  boat: { background: '#435461', foreground: '#BBD0E0' },
  atv: { background: '#446044', foreground: '#BFDDBD' },
  dirtbike: { background: '#6B4A2F', foreground: '#F0CBA8' },
  motorcycle: { background: '#574462', foreground: '#D5BFE2' },
};
