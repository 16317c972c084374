import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { StackRoutes } from './routes';

export default function useAppNavigation(): NavigationProp<StackRoutes> {
  return useNavigation() as unknown as NavigationProp<StackRoutes>;
}
