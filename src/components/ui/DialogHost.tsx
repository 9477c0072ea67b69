// Shows the question raised by `ask`.

import { Modal, Platform, ScrollView } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useFeedback } from '@/store/feedback.store';
import { radius, space, themedStyles } from '@/theme';
import { Button, Buttons } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

export function DialogHost() {
  const styles = useStyles();
  const question = useFeedback(state => state.question);
  if (!question) return null;
  const { title, message, accept, decline = 'Cancel', destructive, answer } = question;

  const dialog = (
    <ScrollView
      style={styles.scrim}
      contentContainerStyle={styles.centre}
      keyboardShouldPersistTaps="handled"
    >
      <Column style={styles.dialog}>
        <Text variant="section" heading={2} centered>
          {title}
        </Text>
        <Text color="secondary" centered style={styles.message}>
          {message}
        </Text>
        <Buttons>
          <Button variant="secondary" label={decline} onPress={() => answer(false)} />
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={accept}
            onPress={() => answer(true)}
          />
        </Buttons>
      </Column>
    </ScrollView>
  );

  // iOS won't present a modal while a sheet's modal is open or closing.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{dialog}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      {dialog}
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: {
    width: '100%',
    maxWidth: 340,
    padding: space.xl,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  message: { marginBottom: space.sm },
}));
