import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ScheduleForm } from '../core/data/meals/mealForms';
import type { DrinkKey } from '../core/models/drinks';

export type TabRoutes = {
  Today: { date?: string } | undefined;
  Schedules: undefined;
  WeighIns: undefined;
  Water: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  CloudSync: undefined;

  /** Edits the schedule with that id, or makes a new one, blank unless `prefilled`. */
  ScheduleEditor: { id?: string; prefilled?: ScheduleForm } | undefined;
  Progress: undefined;

  DrinkSizes: { drink: DrinkKey };
  WaterHistory: undefined;

  Account: undefined;
  DeleteAccount: undefined;
  ReminderCheck: undefined;
  Feedback: undefined;
  Paywall: undefined;

  Import: { drinks: true } | undefined;
};

/** Each carries the email that was typed last. */
export type WelcomeRoutes = {
  SignIn: { email: string } | undefined;
  SignUp: { email: string };
  ResetPassword: { email: string };
  Server: undefined;
};

export type WelcomeProps<Name extends keyof WelcomeRoutes> =
  NativeStackScreenProps<WelcomeRoutes, Name>;

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;
