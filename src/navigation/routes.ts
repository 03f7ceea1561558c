import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LocalDate } from '~/domain/time';

export type TabParams = {
  Today: undefined;
  /** Without `date`, the log shows today. */
  Log: { date?: LocalDate } | undefined;
  Trends: undefined;
  Settings: undefined;
};

export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Calendar: { date: LocalDate };
  ExportLog: { date: LocalDate };
  DeleteLog: { date: LocalDate };
};

export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  RootScreenProps<'Tabs'>
>;
