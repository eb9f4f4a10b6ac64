import type { Page } from '@playwright/test';

type Rgb = number[];

const BLACK: Rgb = [0, 0, 0];
const WHITE: Rgb = [255, 255, 255];

interface TextSample {
  text: string;
  color: string;
  opacity: number;
  /** The CSS colours under the text, topmost first, down to the first image or the page itself. */
  backgroundColors: string[];
}

/** Runs in the page. Skips icon glyphs and, as WCAG does, disabled controls. */
function collectTextSamples(): TextSample[] {
  function listAncestors(element: Element | null): Element[] {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  /** Hit testing also finds siblings under the text, but only for text that is scrolled into view. */
  function listLayers(element: Element): Element[] {
    const { x, y, width, height } = element.getBoundingClientRect();
    const hitElements = document.elementsFromPoint(x + width / 2, y + height / 2);
    return hitElements.includes(element) ? hitElements.slice(hitElements.indexOf(element)) : listAncestors(element);
  }

  function listBackgroundColors(element: Element): string[] {
    const colors: string[] = [];
    for (const layer of listLayers(element)) {
      const style = getComputedStyle(layer);
      if (layer.matches('img, canvas, video') || style.backgroundImage !== 'none') break;
      colors.push(layer instanceof SVGGeometryElement ? style.fill : style.backgroundColor);
    }
    return colors.filter((color) => color.startsWith('rgb'));
  }

  function readText(element: Element): string {
    if (element instanceof HTMLInputElement || element instanceof HTMLTextAreaElement) {
      return element.value || element.placeholder;
    }
    return [...element.childNodes].map((node) => (node instanceof Text ? node.data : '')).join('');
  }

  return [...document.body.querySelectorAll('*')]
    .filter((element) => /[^\s\p{Private_Use}]/u.test(readText(element)))
    .filter((element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
    .filter((element) => !element.closest('[aria-disabled="true"]'))
    .map((element) => {
      const style = getComputedStyle(element, element.matches(':placeholder-shown') ? '::placeholder' : null);
      return {
        text: readText(element),
        color: element instanceof SVGElement ? style.fill : style.color,
        opacity: listAncestors(element).reduce(
          (product, layer) => product * Number(getComputedStyle(layer).opacity),
          1,
        ),
        backgroundColors: listBackgroundColors(element),
      };
    });
}

function blendColor(cssColor: string, background: Rgb, opacity = 1): Rgb {
  const [red, green, blue, alpha = 1] = (cssColor.match(/[\d.]+/g) ?? []).map(Number);
  const weight = alpha * opacity;
  return [red, green, blue].map((channel, index) => channel * weight + background[index] * (1 - weight));
}

/** The relative luminance of WCAG 2. */
function getLuminance(color: Rgb): number {
  const [red, green, blue] = color
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio({ color, opacity, backgroundColors }: TextSample, baseColor: Rgb): number {
  const background = backgroundColors.reduceRight((blended, layerColor) => blendColor(layerColor, blended), baseColor);
  const luminances = [blendColor(color, background, opacity), background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Describes each text with a contrast below `minRatio`. Text over an image must pass on both black and white. */
export async function findLowContrastText(page: Page, minRatio: number): Promise<string[]> {
  // Hit testing ignores elements without pointer events. The id outranks react-native-web's own rules.
  await page.addStyleTag({ content: '#root * { pointer-events: auto !important }' });
  const samples = await page.evaluate(collectTextSamples);
  return samples.flatMap((sample) => {
    const ratio = Math.min(getContrastRatio(sample, BLACK), getContrastRatio(sample, WHITE));
    return ratio >= minRatio ? [] : [`"${sample.text}" has contrast ${ratio.toFixed(2)}`];
  });
}
