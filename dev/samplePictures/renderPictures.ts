// Renders the sample builds' pictures to `jpeg/`. Run it with `npx tsx dev/samplePictures/renderPictures.ts`.

import path from 'node:path';

import { chromium } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from '../../e2e/support/browser';
import * as longParts from './longParts';
import { PICTURE_SIZE } from './pictureSize';
import * as roundParts from './roundParts';
import { drawBarn, drawField, drawGarage, drawLake, drawRoad, drawWorkbench } from './scenes';
import { createSvgDocument, transformElements } from './svg';
import { drawBoat, drawCar } from './vehicles';

const BLUE_BENCH = '#4a6278';
const GREEN_BENCH = '#55705c';
const GREY_BENCH = '#a3a39c';

const PICTURES = {
  ramblerBarn: drawBarn(drawCar({ bodyStyle: 'sedan', color: '#a9584a', condition: 'rusty' })),
  ramblerPrimer: drawGarage(drawCar({ bodyStyle: 'sedan', color: '#9aa0a5', condition: 'stripped' })),
  ramblerPainted: drawRoad(drawCar({ bodyStyle: 'sedan', color: '#cf1f25', condition: 'restored' })),
  marlin: drawField(drawCar({ bodyStyle: 'fastback', color: '#5a9ba0', condition: 'rusty' })),
  hornet: drawField(drawCar({ bodyStyle: 'wagon', color: '#d3a943', condition: 'rusty' })),
  boat: drawLake(drawBoat()),
  alternatorRebuilt: drawWorkbench(transformElements('rotate(64)', roundParts.drawAlternator())),
  alternatorStator: drawWorkbench(roundParts.drawStator(), GREEN_BENCH),
  alternator: drawWorkbench(roundParts.drawAlternator(), BLUE_BENCH),
  flywheel: drawWorkbench(roundParts.drawFlywheel()),
  clutch: drawWorkbench(roundParts.drawClutch(), GREY_BENCH),
  brakeRotor: drawWorkbench(roundParts.drawBrakeRotor(), GREEN_BENCH),
  wheel: drawWorkbench(roundParts.drawWheel('#cf1f25'), GREY_BENCH),
  headlight: drawWorkbench(roundParts.drawHeadlight(), BLUE_BENCH),
  steeringWheel: drawWorkbench(roundParts.drawSteeringWheel(), GREEN_BENCH),
  gaugeCluster: drawWorkbench(roundParts.drawGaugeCluster()),
  propeller: drawWorkbench(roundParts.drawPropeller(), BLUE_BENCH),
  pulleyClearance: drawWorkbench(roundParts.drawPulleyClearance(), '#7a2a28'),
  engineBlock: drawWorkbench(longParts.drawEngineBlock(), GREY_BENCH),
  cylinderHead: drawWorkbench(longParts.drawCylinderHead()),
  camshaft: drawWorkbench(longParts.drawCamshaft()),
  carburettor: drawWorkbench(longParts.drawCarburettor(), GREEN_BENCH),
  exhaustHeader: drawWorkbench(longParts.drawExhaustHeader(), BLUE_BENCH),
  radiator: drawWorkbench(longParts.drawRadiator(), GREEN_BENCH),
  coilSpring: drawWorkbench(longParts.drawCoilSpring(), GREY_BENCH),
  shockAbsorber: drawWorkbench(longParts.drawShockAbsorber(), BLUE_BENCH),
  driveshaft: drawWorkbench(longParts.drawDriveshaft(), BLUE_BENCH),
  universalJoint: drawWorkbench(roundParts.drawUniversalJoint()),
  battery: drawWorkbench(longParts.drawBattery()),
};

export type PictureName = keyof typeof PICTURES;

async function renderPictures(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: PICTURE_SIZE });
  for (const [name, picture] of Object.entries(PICTURES)) {
    await page.setContent(`<body style="margin: 0; display: grid">${createSvgDocument(picture)}</body>`);
    await page.screenshot({ path: path.join(__dirname, 'jpeg', `${name}.jpg`), quality: 72 });
  }
  await browser.close();
}

void renderPictures();
