import { toCalendarDate, type CalendarDate } from '../../domain/calendarDate';
import { PROJECT_TYPE_LABELS } from '../../domain/projectTypes';
import { REPORT_SECTION_LABELS, type ReportSection } from '../../domain/report';
import { formatVehicleName } from '../../domain/vehicle';
import { markup, type Markup } from '../print/markup';
import type { ReportContext } from './reportContext';

interface Cover {
  sections: ReportSection[];
  reportDate: CalendarDate;
  photoUri: string | null;
}

const LOGO = markup`<svg viewBox="0 0 72 40">
  <rect width="72" height="40" rx="8"/>
  <path d="M8 20h.1M64 20h.1M20 30V10h13M20 20h9M42 10h11M38 20h15M30 30h15"/>
</svg>`;

function describeSectionSize({ data, formatters }: ReportContext, section: ReportSection): string {
  const { singular, plural } = REPORT_SECTION_LABELS[section];
  return formatters.formatCount(data.counts[section], singular, plural);
}

function renderIdentityPlate({ data: { project }, formatters }: ReportContext, reportDate: CalendarDate): Markup {
  const facts = {
    VIN: project.vin,
    'Chassis or hull number': project.chassisNumber,
    'Records kept since': formatters.formatDate(toCalendarDate(new Date(project.createdAt))),
    'Report date': formatters.formatDate(reportDate),
  };
  const items = Object.entries(facts).map(
    ([label, value]) => value && markup`<div><dt>${label}</dt><dd>${value}</dd></div>`,
  );
  return markup`<dl class="plate">${items}</dl>`;
}

export function renderCoverPage(context: ReportContext, { sections, reportDate, photoUri }: Cover): Markup {
  const { project } = context.data;
  const contents = sections.map(
    (section, index) =>
      markup`<li><b>${index + 1}</b>${REPORT_SECTION_LABELS[section].title}<span>${describeSectionSize(context, section)}</span></li>`,
  );
  return markup`<section class="cover ${!photoUri && 'without-photo'}">
    <header>
      <div class="brand">${LOGO}Fendertag<span>Build report</span></div>
      <p class="vehicle">${formatVehicleName(project) || PROJECT_TYPE_LABELS[project.type]}</p>
      <h1>${project.name}</h1>
    </header>
    ${photoUri && markup`<img src="${photoUri}" alt="">`}
    ${renderIdentityPlate(context, reportDate)}
    ${project.notes && markup`<p class="project-notes">${project.notes}</p>`}
    <ol class="contents">${contents}</ol>
    <p class="detail">Compiled by Fendertag from the records that the builder kept for this vehicle.</p>
  </section>`;
}
