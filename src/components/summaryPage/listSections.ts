import { presentLongestEpisodes } from '~/features/summary/longestEpisodes';
import { fitNotes, fitPemDays, type TextArea } from '~/features/summary/textFitting';
import { PEM_MARK } from '~/features/trends/pemDays';
import type { Period } from '~/features/trends/period';
import { presentTagTotals, type TagTotalsView } from '~/features/trends/tagTotals';
import type { Localizer } from '~/i18n/localizer';
import { markup, type Markup } from './markup';
import { renderSection } from './section';
import { renderSymbol } from './svgChart';

export function renderLongestEpisodes(period: Period, localizer: Localizer): Markup {
  const { t } = localizer;
  const { rows, caption } = presentLongestEpisodes(period, localizer);
  const tableRows = rows.map(
    ({ start, duration, peak, tag }) => markup`<tr>
      <td>${start}</td><td class="number">${duration}</td><td class="number">${peak}</td>
      <td class="indented">${tag}</td>
    </tr>`,
  );
  const table = markup`<table>
    <thead><tr>
      <th>${t('summary.page.episodes.start')}</th>
      <th class="number">${t('summary.page.episodes.above')}</th>
      <th class="number">${t('summary.page.episodes.peak')}</th>
      <th class="indented">${t('summary.page.episodes.tag')}</th>
    </tr></thead>
    <tbody>${tableRows}</tbody>
  </table>`;
  return renderSection({
    title: t('summary.page.episodes.title'),
    caption,
    emptyText: t('summary.page.episodes.empty'),
    body: rows.length > 0 ? table : null,
  });
}

function renderTagTable({ rows, untagged }: TagTotalsView, { t }: Localizer): Markup {
  const totals = untagged ? [...rows, { ...untagged, fraction: null }] : rows;
  const tableRows = totals.map(({ label, fraction, episodeCount, duration }) => {
    const bar =
      fraction === null ? null : markup`<div class="bar" style="width: ${fraction * 100}%"></div>`;
    return markup`<tr>
      <td>${label}</td><td>${bar}</td>
      <td class="number">${duration}</td><td class="number">${episodeCount}</td>
    </tr>`;
  });
  return markup`<table>
    <thead><tr>
      <th>${t('summary.page.episodes.tag')}</th><th class="track"></th>
      <th class="number">${t('summary.page.episodes.above')}</th>
      <th class="number">${t('summary.page.episodes.count')}</th>
    </tr></thead>
    <tbody>${tableRows}</tbody>
  </table>`;
}

export function renderTagTotals(period: Period, localizer: Localizer): Markup {
  const view = presentTagTotals(period, localizer);
  return renderSection({
    title: localizer.t('trends.tags.title'),
    emptyText: localizer.t('trends.tags.emptyTitle'),
    body: view && renderTagTable(view, localizer),
  });
}

export function renderPemDays(period: Period, area: TextArea, localizer: Localizer): Markup {
  const dates = fitPemDays(period, area, localizer);
  return renderSection({
    title: localizer.t('summary.contents.crashDays'),
    emptyText: localizer.t('summary.page.crashDays.empty'),
    body: dates === null ? null : markup`<p>${dates}</p>`,
  });
}

export function renderNotes(period: Period, area: TextArea, localizer: Localizer): Markup {
  const { rows, caption, isEmpty } = fitNotes(period, area, localizer);
  const notes = rows.map(
    ({ date, note, hasPem }) => markup`<div class="note">
      <strong class="labelled">${date}${hasPem ? renderSymbol(PEM_MARK) : null}</strong>
      <p dir="auto">${note}</p>
    </div>`,
  );
  return renderSection({
    title: localizer.t('summary.page.notes.title'),
    caption,
    emptyText: localizer.t('summary.page.notes.empty'),
    body: isEmpty ? null : markup`${notes}`,
  });
}
