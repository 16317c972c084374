// A browser makes room for its keyboard itself, and these drop the props that they do not know.
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';
