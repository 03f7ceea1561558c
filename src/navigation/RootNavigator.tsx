import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { AlertOptionsScreen } from '~/screens/AlertOptions/AlertOptionsScreen';
import { CalendarScreen } from '~/screens/Calendar/CalendarScreen';
import { DayNoteScreen } from '~/screens/DayNote/DayNoteScreen';
import { DeleteLogScreen } from '~/screens/DeleteLog/DeleteLogScreen';
import { ExportLogScreen } from '~/screens/ExportLog/ExportLogScreen';
import { InitialLimitScreen } from '~/screens/FirstRun/InitialLimitScreen';
import { PermissionsScreen } from '~/screens/FirstRun/PermissionsScreen';
import { WatchCheckScreen } from '~/screens/FirstRun/WatchCheckScreen';
import { WelcomeScreen } from '~/screens/FirstRun/WelcomeScreen';
import { PrivacyScreen } from '~/screens/Privacy/PrivacyScreen';
import { QuietTimeScreen } from '~/screens/QuietTime/QuietTimeScreen';
import { SummaryScreen } from '~/screens/Summary/SummaryScreen';
import { usePhoneState } from '~/state/phoneContext';
import type { RootParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParams>();

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
};

export function RootNavigator() {
  const isFirstRunComplete = usePhoneState((state) => state.isFirstRunComplete);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isFirstRunComplete ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="AlertOptions" component={AlertOptionsScreen} />
          <Stack.Group screenOptions={SHEET_OPTIONS}>
            <Stack.Screen name="Calendar" component={CalendarScreen} />
            <Stack.Screen name="ExportLog" component={ExportLogScreen} />
            <Stack.Screen name="DeleteLog" component={DeleteLogScreen} />
            <Stack.Screen name="DayNote" component={DayNoteScreen} />
            <Stack.Screen name="Summary" component={SummaryScreen} />
            <Stack.Screen name="QuietTime" component={QuietTimeScreen} />
          </Stack.Group>
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="WatchCheck" component={WatchCheckScreen} />
          <Stack.Screen name="Permissions" component={PermissionsScreen} />
          <Stack.Screen name="InitialLimit" component={InitialLimitScreen} />
        </>
      )}
      {/* Health Connect can open the privacy policy before first run is complete. */}
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
