import { APP_STORE_ID } from '~/services/storage/valueStore';
import type { Scenario } from './scenario';

export const appScenarios: Scenario[] = [
  { name: 'app-splash', surface: 'phone', areFontsPending: true },
  {
    name: 'app-unreadable-data',
    surface: 'phone',
    setUp: ({ phone }) => {
      phone.services.storage.openStore(APP_STORE_ID).setString('settings', '{');
      phone.restartApp();
    },
  },
  {
    name: 'app-write-failed',
    surface: 'phone',
    setUp: ({ phone }) => phone.services.storage.setWritesFailing(true),
    presses: ['Settings', 'Decrease Heart rate limit'],
  },
  {
    name: 'app-crash',
    surface: 'phone',
    setUp: ({ phone }) => {
      phone.services.localeSource.getLanguageTag = () => 'not a language tag';
    },
    expectedError: 'RangeError',
  },
];
