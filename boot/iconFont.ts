import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

// A glyph that is drawn before its font is in renders twice. After a failure, each tries for itself.
MaterialCommunityIcons.loadFont().catch(() => undefined);
