// A whole-screen message with one way onward. It needs no session or navigator.

import { ScrollView } from 'react-native';
import { Placeholder, type PlaceholderProps } from '@/components/ui';
import { themedStyles } from '@/theme';

export function DeadEnd(props: PlaceholderProps) {
  const styles = useStyles();
  return (
    <ScrollView role="main" style={styles.page} contentContainerStyle={styles.centre}>
      <Placeholder {...props} heading={1} />
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  page: { backgroundColor: colors.page },
  centre: { flexGrow: 1, justifyContent: 'center' },
}));
