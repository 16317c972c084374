import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Heading from '../components/Heading';
import { layout, space } from '../styles/theme';
import CloudBadge from './sync/CloudBadge';

type Props = { title: string };

const styles = StyleSheet.create({
  header: {
    ...layout.page,
    ...layout.wrap,
    rowGap: 0,
    justifyContent: 'space-between',
    paddingBottom: space.xs,
  },
});

function TabHeader({ title }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + space.m }]}>
      <Heading level={1} variant="header">
        {title}
      </Heading>
      <CloudBadge />
    </View>
  );
}

export default memo(TabHeader);
