import type { Page } from '@playwright/test';

import { createDiagram, locatePin, locateText, openSampleDiagram, tapPoint } from '../support/diagramInteractions';
import { createProject, getButton, openSampleProject, openTab, pressButtons } from '../support/interactions';
import { FRESH_INSTALL, type ScreenState } from './screenState';

/** A state reached by pressing `buttonNames` in the sample's "Charging circuit". */
function createDiagramState(name: string, route: string, ...buttonNames: (string | RegExp)[]): ScreenState {
  async function openScreen(page: Page) {
    await openSampleDiagram(page);
    await pressButtons(page, ...buttonNames);
  }
  return { name, route, open: openScreen };
}

export const WIRING_SCREENS: ScreenState[] = [
  {
    name: 'wiring',
    route: 'Wiring',
    async open(page) {
      await openSampleProject(page);
      await openTab(page, 'Wiring');
      await getButton(page, /^Headlight relays/)
        .locator('svg')
        .waitFor();
    },
  },
  {
    name: 'wiring-empty',
    route: 'Wiring',
    params: FRESH_INSTALL,
    async open(page) {
      await createProject(page);
      await openTab(page, 'Wiring');
    },
  },
  createDiagramState('wiring-diagram', 'Diagram'),
  {
    name: 'wiring-diagram-empty',
    route: 'Diagram',
    params: FRESH_INSTALL,
    async open(page) {
      await createProject(page);
      await createDiagram(page);
    },
  },
  {
    name: 'wiring-pin-selected',
    route: 'Diagram',
    async open(page) {
      await openSampleDiagram(page, 'Starting circuit');
      await tapPoint(page, await locatePin(page, '2 · Start'));
      await getButton(page, 'Cancel').waitFor();
    },
  },
  {
    name: 'wiring-component-menu',
    route: 'Diagram',
    async open(page) {
      await openSampleDiagram(page);
      await tapPoint(page, await locateText(page, 'Alternator'));
      await getButton(page, 'Open part').waitFor();
    },
  },
  createDiagramState('wiring-colour', 'Diagram', 'Colour'),
  createDiagramState('wiring-note-form', 'CanvasNoteForm', 'Note'),
  createDiagramState('wiring-connections', 'Connections', 'Connection list'),
  createDiagramState('wiring-component-form', 'ComponentForm', 'Connection list', /^Alternator 3 pins/),
  createDiagramState('wiring-wire-form', 'WireForm', 'Connection list', /Green/),
];
