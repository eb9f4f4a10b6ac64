import type { Page } from '@playwright/test';

import { fillFields, getButton, getVisibleText, openTab, pressButtons } from '../support/interactions';
import {
  createEmptyProjectState,
  createSampleState,
  FRESH_INSTALL,
  SAMPLE_PROJECT,
  type ScreenState,
} from './screenState';

async function openTrash(page: Page) {
  await openTab(page, 'Settings');
  await pressButtons(page, /^Trash/);
}

export const CORE_SCREENS: ScreenState[] = [
  createSampleState('builds', 'Builds'),
  { ...createSampleState('builds-empty', 'Main'), params: FRESH_INSTALL },
  createSampleState('project-form', 'ProjectForm', 'New build'),
  createSampleState('project-menu', 'ProjectHome', SAMPLE_PROJECT, 'Project menu'),
  createSampleState('project-delete', 'ProjectHome', SAMPLE_PROJECT, 'Project menu', 'Delete'),
  createSampleState('parts', 'Parts', SAMPLE_PROJECT),
  createEmptyProjectState('parts-empty', 'Parts'),
  createSampleState('parts-filter', 'Parts', SAMPLE_PROJECT, 'Filter and sort'),
  createSampleState('parts-selection', 'Parts', SAMPLE_PROJECT, 'Filter and sort', 'Select parts', 'Select all'),
  createSampleState('part-detail', 'PartDetail', SAMPLE_PROJECT, /^Alternator/),
  createSampleState('part-form', 'PartForm', SAMPLE_PROJECT, /^Alternator/, 'Edit'),
  createSampleState('part-form-error', 'PartForm', SAMPLE_PROJECT, 'Add part', 'Save'),
  createSampleState('part-form-status', 'PartForm', SAMPLE_PROJECT, 'Add part', /^Status:/),
  createSampleState('part-form-donor', 'PartForm', SAMPLE_PROJECT, 'Add part', /^Donor vehicle:/, 'New donor'),
  createSampleState('modification-form', 'ModificationForm', SAMPLE_PROJECT, /^Alternator/, 'Log a change'),
  createSampleState('donors', 'Donors', SAMPLE_PROJECT, 'Donors'),
  createEmptyProjectState('donors-empty', 'Donors', 'Donors'),
  createSampleState('donor-detail', 'DonorDetail', SAMPLE_PROJECT, 'Donors', /^1969 Marlin/),
  createSampleState('donor-form', 'DonorForm', SAMPLE_PROJECT, 'Donors', /^1969 Marlin/, 'Edit'),
  createSampleState('categories', 'Categories', SAMPLE_PROJECT, 'Project menu', 'Categories'),
  createSampleState('statistics', 'Statistics', SAMPLE_PROJECT, /^Statistics/),
  createEmptyProjectState('statistics-empty', 'Statistics', /^Statistics/),
  createSampleState('build-history', 'BuildHistory', SAMPLE_PROJECT, 'Project menu', 'Build history'),
  { name: 'search-empty', route: 'Search', open: (page) => openTab(page, 'Search') },
  {
    name: 'search',
    route: 'Search',
    async open(page) {
      await openTab(page, 'Search');
      await fillFields(page, { 'Search all builds': 'marlin' });
      await getVisibleText(page, 'Parts').waitFor();
    },
  },
  { name: 'settings', route: 'Settings', open: (page) => openTab(page, 'Settings') },
  { name: 'trash-empty', route: 'Trash', params: FRESH_INSTALL, open: openTrash },
  {
    name: 'trash',
    route: 'Trash',
    async open(page) {
      await pressButtons(page, SAMPLE_PROJECT, /^Alternator/, 'Part menu', 'Delete');
      await getButton(page, 'Add part').waitFor();
      await pressButtons(page, 'Back');
      await openTrash(page);
    },
  },
];
