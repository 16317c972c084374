import { preventAutoHideAsync } from 'expo-splash-screen';

// The splash would otherwise go at the first empty view, before the theme is known.
preventAutoHideAsync().catch(() => undefined);
