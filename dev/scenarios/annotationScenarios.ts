import { addSampleAnnotations } from '../sampleAnnotations';
import type { Simulation } from '../simulation';
import { OPEN_CALENDAR, playEpisodes } from './logScenarios';
import type { Scenario } from './scenario';

const OPEN_SUMMARY = ['Trends', 'Summary for an appointment'];

function markUnmonitoredPemDays({ phone }: Simulation): void {
  phone.runtime.annotations.setHasPem('2027-01-08', true);
  phone.runtime.annotations.setHasPem('2027-01-09', true);
  phone.runtime.annotations.setNote('2027-01-09', 'Too sore to wear the watch.');
}

function playShortEpisodes({ watch }: Simulation): void {
  watch.runtime.startMonitoring();
  for (const bpm of [121, 112]) {
    watch.simulateHeartRate({ bpm, durationSec: 60 });
    watch.simulateHeartRate({ bpm: 94, durationSec: 600 });
  }
}

function fillStorage({ phone }: Simulation): void {
  phone.services.storage.setWritesFailing(true);
  phone.runtime.annotations.setNote('2027-01-09', 'Slept badly, headache since the morning.');
}

const ANNOTATED_DAYS = { sampleDayCount: 14, setUp: addSampleAnnotations };

const phoneScenarios: Omit<Scenario, 'surface'>[] = [
  { name: 'annotations-day', ...ANNOTATED_DAYS, presses: ['Log'], scrollToText: 'Heavy legs' },
  { name: 'annotations-unmonitored-day', setUp: markUnmonitoredPemDays, presses: ['Log'] },
  { name: 'annotations-calendar', ...ANNOTATED_DAYS, presses: ['Log', OPEN_CALENDAR] },
  {
    name: 'annotations-tags-offered',
    sampleDayCount: 1,
    setUp: playEpisodes,
    presses: ['Log', '3 brief crossings', 'Brief crossing, 7 s · peak 106, 20:00'],
    scrollToText: 'Above, alerts paused',
  },
  {
    name: 'annotations-tags-chosen',
    setUp: playShortEpisodes,
    presses: ['Log', 'Shower'],
    isFullLength: true,
  },
  {
    name: 'annotations-save-failed',
    setUp: fillStorage,
    presses: ['Log', 'Crash day'],
    isFullLength: true,
  },
  { name: 'annotations-note-empty', presses: ['Log', 'Add a note'] },
  { name: 'annotations-note', setUp: markUnmonitoredPemDays, presses: ['Log', 'Note'] },
  { name: 'annotations-note-unsaved', setUp: fillStorage, presses: ['Log', 'Note'] },
  {
    name: 'annotations-trends',
    ...ANNOTATED_DAYS,
    sampleDayCount: 26,
    presses: ['Trends'],
    isFullLength: true,
  },
  {
    name: 'annotations-trends-unmonitored',
    setUp: markUnmonitoredPemDays,
    presses: ['Trends'],
    isFullLength: true,
  },
  { name: 'summary-options', ...ANNOTATED_DAYS, presses: OPEN_SUMMARY },
  { name: 'summary-empty', presses: OPEN_SUMMARY },
  {
    name: 'summary-printing',
    sampleDayCount: 2,
    setUp: ({ phone }) => phone.services.pdfPrinter.setOutcome('pending'),
    presses: [...OPEN_SUMMARY, 'Share PDF'],
  },
  { name: 'summary-ready', ...ANNOTATED_DAYS, presses: [...OPEN_SUMMARY, 'Share PDF'] },
  {
    name: 'summary-failed',
    sampleDayCount: 2,
    setUp: ({ phone }) => phone.services.pdfPrinter.setOutcome('failure'),
    presses: [...OPEN_SUMMARY, 'Share PDF'],
  },
];

export const annotationScenarios: Scenario[] = phoneScenarios.map((scenario) => ({
  ...scenario,
  surface: 'phone',
}));
