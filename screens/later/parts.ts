// What a launch does not need. A browser gets it as one bundle, since Expo loads at launch whatever
// two later bundles share.
export { default as Water } from '../water/Water';
export { default as MovingRing } from '../../components/water/MovingRing';
export { default as WeighIns } from '../weighIns/WeighIns';
export { default as Swipeable } from 'react-native-gesture-handler/ReanimatedSwipeable';
export { default as Schedules } from '../schedules/Schedules';
export { default as Settings } from '../settings/Settings';
export { default as Progress } from '../progress/Progress';
export { default as ScheduleEditor } from '../schedules/ScheduleEditor';
export { default as WaterHistory } from '../water/WaterHistory';
export { default as DrinkSizes } from '../water/DrinkSizes';
export { default as CloudSync } from '../sync/CloudSync';
export { default as Account } from '../account/Account';
export { default as DeleteAccount } from '../account/DeleteAccount';
export { default as ReminderCheck } from '../reminders/ReminderCheck';
export { default as Feedback } from '../settings/Feedback';
export { default as Paywall } from '../settings/Paywall';
export { default as Import } from '../importing/Import';
