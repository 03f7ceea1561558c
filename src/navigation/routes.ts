import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LocalDate } from '~/domain/time';
import type { PeriodDayCount } from '~/features/trends/period';

export type TabParams = {
  Today: undefined;
  /** Without `date`, the log shows today. */
  Log: { date?: LocalDate } | undefined;
  Trends: undefined;
  Settings: undefined;
};

/** The routes of first run, in order. */
export const FIRST_RUN_STEPS = ['Welcome', 'WatchCheck', 'Permissions', 'InitialLimit'] as const;
export type FirstRunStep = (typeof FIRST_RUN_STEPS)[number];

export type RootParams = Record<FirstRunStep, undefined> & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Calendar: { date: LocalDate };
  ExportLog: { date: LocalDate };
  DeleteLog: { date: LocalDate };
  DayNote: { date: LocalDate };
  Summary: { dayCount: PeriodDayCount };
  QuietTime: undefined;
  AlertOptions: undefined;
  Privacy: undefined;
};

export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  RootScreenProps<'Tabs'>
>;
