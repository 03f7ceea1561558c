import { sum } from 'd3-array';
import { PAPER_SIZES, type Paper } from '~/services/export/pdfPrinter';
import { lightColors, type Colors } from '~/theme/colors';
import { markup, type Markup } from './markup';

// Every length is in CSS pixels. Each row of the page has a fixed height and the notes take the
// rest, so the page is the same size whatever it holds.

const PX_PER_POINT = 96 / 72;
const MARGIN = 42;
const ROW_GAP = 14;
const COLUMN_GAP = 28;
const FONT_SIZE = 11;
const LINE_HEIGHT = 15;
const HEADING_HEIGHT = 24;
const NOTE_DATE_WIDTH = 72;
const PEM_LINE_COUNT = 2;
const TABLE_LINE_COUNT = 9;
const CHART_HEIGHT = 116;
const FOOTER_HEIGHT = 64;

/** The header, key facts, time above, two charts, two tables and PEM days. */
const ROW_HEIGHTS = [
  46,
  66,
  HEADING_HEIGHT + CHART_HEIGHT,
  HEADING_HEIGHT + CHART_HEIGHT,
  HEADING_HEIGHT + TABLE_LINE_COUNT * LINE_HEIGHT,
  HEADING_HEIGHT + PEM_LINE_COUNT * LINE_HEIGHT,
];

/** The app's colours, with neutral greys for white paper. */
export const PRINT_COLORS: Colors = { ...lightColors, surfaceMuted: '#F2F4F4', border: '#DDE1E2' };

export function createPageLayout(paper: Paper) {
  // One pixel is left over, so that no rounding in the printer starts a second page.
  const height = Math.floor(PAPER_SIZES[paper].height * PX_PER_POINT) - 2 * MARGIN - 1;
  const width = Math.floor(PAPER_SIZES[paper].width * PX_PER_POINT) - 2 * MARGIN;
  const notesHeight = height - sum([...ROW_HEIGHTS, FOOTER_HEIGHT], (row) => row + ROW_GAP);
  return {
    paper,
    width,
    height,
    wideChart: { width, height: CHART_HEIGHT },
    narrowChart: { width: Math.floor((width - COLUMN_GAP) / 2), height: CHART_HEIGHT },
    pemDays: { lineCount: PEM_LINE_COUNT, lineWidthEm: width / FONT_SIZE },
    notes: {
      lineCount: Math.floor((notesHeight - HEADING_HEIGHT) / LINE_HEIGHT),
      lineWidthEm: (width - NOTE_DATE_WIDTH) / FONT_SIZE,
    },
  };
}

export function renderStyles({
  paper,
  width,
  height,
}: ReturnType<typeof createPageLayout>): Markup {
  const { text, textMuted, accent, surfaceMuted } = PRINT_COLORS;
  const rows = ROW_HEIGHTS.map((rowHeight) => `${rowHeight}px`).join(' ');
  return markup`<style>
    @page { size: ${PAPER_SIZES[paper].width}pt ${PAPER_SIZES[paper].height}pt; margin: 0; }
    * { margin: 0; padding: 0; min-width: 0; -webkit-print-color-adjust: exact; }
    body { font: ${FONT_SIZE}px/${LINE_HEIGHT}px Roboto, Arial, sans-serif; color: ${text}; }
    main {
      display: grid; grid-template: ${rows} minmax(0, 1fr) ${FOOTER_HEIGHT}px / 100%;
      gap: ${ROW_GAP}px; width: ${width}px; height: ${height}px; padding: ${MARGIN}px;
      margin: auto; overflow: hidden;
    }
    header { display: flex; align-items: center; gap: 12px; }
    h1 { font-size: 21px; line-height: 27px; letter-spacing: -0.2px; }
    h2 { font-size: 12px; }
    svg { display: block; flex: none; }
    svg text { font-size: 9px; fill: ${textMuted}; }
    svg .threshold { font-weight: bold; fill: ${text}; }
    table { width: 100%; border-spacing: 0; white-space: nowrap; }
    th { font-size: 10px; font-weight: normal; text-align: left; }
    th, footer, .muted, .caption, .legend, .empty { color: ${textMuted}; }
    tbody tr:nth-child(odd), .note:nth-child(even) { background: ${surfaceMuted}; }
    th, td, .note strong { padding: 0 4px; }
    footer { align-self: end; font-size: 9px; line-height: 12px; }
    footer strong { display: block; padding-top: 4px; font-size: 10px; color: ${text}; }
    .name { width: 210px; margin: 18px 0 0 auto; border-bottom: 1px solid ${textMuted}; }
    .facts {
      display: flex; align-items: center; justify-content: space-between; padding: 0 16px;
      border-radius: 8px; background: ${surfaceMuted}; white-space: nowrap;
    }
    .fact { height: 52px; font-size: 10px; line-height: 14px; }
    .figure { font-size: 18px; line-height: 24px; font-weight: bold; }
    .figure.muted { font-size: 13px; font-weight: normal; }
    .columns { display: grid; grid-template-columns: 1fr 1fr; gap: ${COLUMN_GAP}px; }
    .heading {
      display: flex; align-items: baseline; justify-content: space-between; white-space: nowrap;
      height: ${HEADING_HEIGHT - 6}px; margin-bottom: 5px; border-bottom: 1px solid ${accent};
    }
    .caption { font-size: 10px; }
    .legend { display: flex; gap: 12px; font-size: 9px; }
    .labelled { display: flex; align-items: center; gap: 4px; white-space: nowrap; }
    .number { text-align: right; }
    .indented { padding-left: 20px; }
    .track { width: 36%; }
    .bar { height: 7px; min-width: 2px; border-radius: 2px; background: ${accent}; }
    .note { display: grid; grid-template-columns: ${NOTE_DATE_WIDTH}px 1fr; align-items: start; }
    .note p { white-space: pre-line; overflow-wrap: anywhere; }
  </style>`;
}
