import { lightPalette as colors } from './palettes';

/**
 * The CSS of the build report. Fixed heights leave a tenth of the page spare, because print engines scale
 * CSS pixels differently. An engine without page margin boxes prints no footer.
 */
export const REPORT_STYLE_SHEET = `
  @page {
    font-size: 9px; color: ${colors.onSurfaceVariant};
    @bottom-right { content: "Fendertag · Page " counter(page) " of " counter(pages); white-space: nowrap; }
  }
  html { font: 10.5px/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${colors.onSurface}; }
  /* A ligature splits its word in the PDF's text layer, which readers search and copy from. */
  body { overflow-wrap: anywhere; font-variant-ligatures: none; }
  tbody, .diagram-note { break-inside: avoid; }
  /* WebKit can ignore break-inside when it prints, but keeps a line box whole. */
  .unbreakable { display: inline-block; width: 100%; vertical-align: top; }
  .detail { color: ${colors.onSurfaceVariant}; font-size: 10px; }
  .detail, .logged, .project-notes, .diagram-note { white-space: pre-line; }

  .cover header { padding: 24px 28px 26px; border-radius: 16px; background: ${colors.header}; color: ${colors.onHeader}; }
  .brand { display: flex; align-items: center; margin-bottom: 36px; font-size: 17px; font-weight: 800; }
  .without-photo .brand { margin-bottom: 360px; }
  .brand svg { width: 40px; margin-right: 10px; fill: ${colors.onHeader}; }
  .brand path { fill: none; stroke: ${colors.header}; stroke-width: 5; stroke-linecap: round; stroke-linejoin: round; }
  .brand span { margin-left: auto; font-size: 12px; }
  .brand span, .vehicle, dt, th { font-weight: 600; letter-spacing: 0.04em; text-transform: uppercase; }
  .vehicle { font-size: 15px; }
  h1 { font-size: 40px; font-weight: 900; line-height: 1.15; }
  .cover img { display: block; width: 100%; height: 390px; margin-top: 12px; border-radius: 16px; object-fit: cover; }
  .plate { display: flex; justify-content: space-between; gap: 20px; margin-top: 12px; padding: 14px 28px; border-radius: 16px; background: ${colors.primaryContainer}; }
  dt { font-size: 9px; color: ${colors.onSurfaceVariant}; }
  dd { font-size: 16px; font-weight: 800; }
  .project-notes { margin-top: 16px; font-size: 13px; }
  .contents { margin: 12px 0; padding: 0; columns: 2; column-gap: 32px; break-inside: avoid; }
  .contents li { display: flex; padding: 6px 0; border-bottom: 1px solid ${colors.outline}; font-size: 12px; font-weight: 700; }
  .contents b { width: 20px; color: ${colors.primary}; }
  .contents span { margin-left: auto; color: ${colors.onSurfaceVariant}; font-weight: 400; }

  section + section { margin-top: 32px; }
  .cover + section, .parts, .wiring, .photos { margin-top: 0; break-before: page; }
  h2 { padding-bottom: 6px; border-bottom: 2px solid ${colors.primary}; font-size: 22px; font-weight: 900; break-after: avoid; }
  h2 b { margin-right: 10px; color: ${colors.primary}; }
  .introduction { margin: 10px 0; color: ${colors.onSurfaceVariant}; break-after: avoid; }
  .group-heading { display: flex; align-items: baseline; justify-content: space-between; gap: 16px; padding: 16px 0 6px; }
  .group-heading span { color: ${colors.onSurfaceVariant}; text-align: right; }
  .group-heading + .detail { padding-bottom: 8px; }
  h3 { font-size: 14px; font-weight: 800; }

  table { width: 100%; border-spacing: 0; table-layout: fixed; }
  th, td { padding: 4px 6px; text-align: left; vertical-align: baseline; }
  th { background: ${colors.surfaceVariant}; color: ${colors.onSurfaceVariant}; font-size: 8.5px; }
  thead td { padding: 0; }
  tbody tr:last-child td { border-bottom: 1px solid ${colors.outline}; }
  .notes { padding-top: 0; font-style: italic; }
  .numeric { padding-left: 0; text-align: right; }
  .logged { color: ${colors.primary}; }

  .badge { padding: 2px 7px; border-radius: 9px; font-size: 9px; font-weight: 700; white-space: nowrap; }
  .installed, .pass { color: ${colors.success}; background: ${colors.successContainer}; }
  .at_shop, .warning { color: ${colors.warning}; background: ${colors.warningContainer}; }
  .needed, .fail { color: ${colors.error}; background: ${colors.errorContainer}; }
  .on_hand { color: ${colors.primary}; background: ${colors.primaryContainer}; }
  .ordered, .removed { color: ${colors.onSurfaceVariant}; background: ${colors.surfaceVariant}; }

  .tiles { display: flex; gap: 8px; margin-top: 16px; color: ${colors.onSurfaceVariant}; }
  .tiles div { flex: auto; padding: 10px 14px; border: 1px solid ${colors.outline}; border-radius: 12px; }
  .tiles strong { display: block; color: ${colors.onSurface}; font-size: 19px; font-weight: 800; }
  .bar { display: flex; align-items: center; padding: 5px 0; font-size: 11px; }
  .bar span { width: 20%; padding-right: 8px; }
  .bar b { width: 14%; text-align: right; }
  .bar > div { flex: 1; border-radius: 6px; background: ${colors.surfaceVariant}; color: ${colors.primary}; }
  .bar > div > div { min-width: 2px; height: 12px; border-radius: 6px; background: currentColor; }

  .diagram { margin-bottom: 8px; padding: 4px; border: 1px solid ${colors.outline}; border-radius: 12px; }
  .diagram svg { display: block; max-width: 100%; height: auto; max-height: 920px; margin: auto; zoom: 0.8; }
  .diagram-note { margin-top: 8px; }
  .swatch { width: 18px; margin-right: 6px; border: 1px solid ${colors.onSurfaceVariant}; border-radius: 2px; }

  .photo-row { display: flex; justify-content: space-between; padding-bottom: 16px; }
  figure { width: 49%; }
  figure img { display: block; max-width: 100%; max-height: 232px; border-radius: 8px; }
  figcaption { padding-top: 4px; }
`;
