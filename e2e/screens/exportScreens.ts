import { pressButtons } from '../support/interactions';
import { previewReport } from '../support/pdf';
import { createEmptyProjectState, createSampleState, SAMPLE_PROJECT, type ScreenState } from './screenState';

export const EXPORT_SCREENS: ScreenState[] = [
  createSampleState('export', 'Export', SAMPLE_PROJECT, 'Project menu', 'Export'),
  createEmptyProjectState('export-empty', 'Export', 'Project menu', 'Export'),
  {
    name: 'export-preview',
    route: 'ReportPreview',
    async open(page) {
      await pressButtons(page, SAMPLE_PROJECT, 'Project menu', 'Export');
      await previewReport(page);
    },
  },
];
