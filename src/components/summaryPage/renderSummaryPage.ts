import { listKeyFacts, type KeyFact } from '~/features/summary/keyFacts';
import type { Period } from '~/features/trends/period';
import type { Localizer } from '~/i18n/localizer';
import type { Paper } from '~/services/export/pdfPrinter';
import { brandMark } from '~/theme/brandMark';
import { renderRecovery, renderRestingRate, renderTimeAbove } from './chartSections';
import { renderPemDays, renderLongestEpisodes, renderNotes, renderTagTotals } from './listSections';
import { markup, type Markup } from './markup';
import { createPageLayout, PRINT_COLORS, renderStyles } from './pageLayout';
import { renderLine, renderShapes } from './svgChart';

function renderHeader({ firstDate, lastDate, days }: Period, { t, formatDate }: Localizer): Markup {
  const { size, cornerRadius, pulse, limit } = brandMark;
  const dates = t('summary.page.period', {
    start: formatDate(firstDate, 'withYear'),
    end: formatDate(lastDate, 'withYear'),
    count: days.length,
  });
  return markup`<header>
    <svg width="42" height="42" viewBox="0 0 ${size} ${size}">
      <rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${PRINT_COLORS.accent}"/>
      <g opacity="${limit.opacity}">${renderShapes(limit.path, 'onAccent')}</g>
      ${renderLine(pulse.path, 'onAccent', pulse.strokeWidth)}
    </svg>
    <div><h1>${t('summary.page.title')}</h1><p>${dates}</p></div>
    <p class="name muted">${t('summary.page.name')}</p>
  </header>`;
}

function renderKeyFact({ label, figure }: KeyFact, { t }: Localizer): Markup {
  const content = figure
    ? markup`<p class="figure">${figure.value}</p><p class="muted">${figure.detail}</p>`
    : markup`<p class="figure muted">${t('summary.page.notRecorded')}</p>`;
  return markup`<div class="fact"><p>${label}</p>${content}</div>`;
}

/** Returns a self-contained HTML document that fills exactly one sheet of `paper`. */
export function renderSummaryPage(period: Period, paper: Paper, localizer: Localizer): string {
  const { t } = localizer;
  const layout = createPageLayout(paper);
  const facts = listKeyFacts(period, localizer).map((fact) => renderKeyFact(fact, localizer));
  return markup`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8"><title>${t('summary.page.title')}</title>${renderStyles(layout)}
      </head>
      <body><main>
        ${renderHeader(period, localizer)}
        <div class="facts">${facts}</div>
        ${renderTimeAbove(period, layout.wideChart, localizer)}
        <div class="columns">
          ${renderRestingRate(period, layout.narrowChart, localizer)}
          ${renderRecovery(period, layout.narrowChart, localizer)}
        </div>
        <div class="columns">
          ${renderLongestEpisodes(period, localizer)}${renderTagTotals(period, localizer)}
        </div>
        ${renderPemDays(period, layout.pemDays, localizer)}
        ${renderNotes(period, layout.notes, localizer)}
        <footer>${t('summary.page.definitions')}<strong>${t('common.disclaimer')}</strong></footer>
      </main></body>
    </html>`.html;
}
