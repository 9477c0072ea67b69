// A running roll call, under every screen's header: the whole prompt at first, then a banner.

import { router, usePathname } from 'expo-router';
import { ScrollView } from 'react-native';
import type { MyRollCall } from '@domain/contract/roll-calls';
import { column, Icon, IconButton, IconSquare, Inline, Text, Touchable } from '@/components/ui';
import { useMyRollCall, usePromptFor } from '@/hooks/useMyRollCall';
import { size, space, themedStyles, usePalette } from '@/theme';
import { answerLooks } from './answers';
import { RollCallPrompt } from './RollCallPrompt';

// Screens that matter in an emergency, which the prompt must not crowd out.
const keptClear = /^\/(safety|documents|map|manage\/roll-calls)/;

const openPrompt = () => router.navigate('/roll-call');

function Running({ rollCall, path }: { rollCall: MyRollCall; path: string }) {
  const styles = useStyles();
  const { tones } = usePalette();
  const { awaitsAnswer, unsent, folded, fold } = usePromptFor(rollCall);

  if (awaitsAnswer && !folded && !keptClear.test(path)) {
    return (
      <ScrollView
        style={styles.prompt}
        contentContainerStyle={[column, styles.content]}
        keyboardShouldPersistTaps="handled"
      >
        <Inline gap="md" role="alert" aria-live="assertive">
          <IconSquare name="warning" tone="danger" />
          <Text variant="section" heading={2} style={styles.words}>
            Roll call: are you safe?
          </Text>
          <IconButton label="Fold away" icon="chevron-up" onPress={fold} />
        </Inline>
        <RollCallPrompt rollCall={rollCall} onHelpAsked={openPrompt} />
      </ScrollView>
    );
  }

  const given = !awaitsAnswer && rollCall.answer && answerLooks[rollCall.answer];
  const tone = given ? given.tone : 'danger';
  const state = given ? given.own : unsent ? "your answer wasn't sent" : 'are you safe?';
  return (
    <Touchable onPress={openPrompt} style={[styles.banner, { backgroundColor: tones[tone].tint }]}>
      <Icon name={given ? given.icon : 'warning'} tone={tone} />
      <Text variant="label" tone={tone} style={styles.words}>
        Roll call: {state}
      </Text>
      <Text variant="label" tone={tone}>
        {given ? 'Change' : 'Answer'}
      </Text>
    </Touchable>
  );
}

export function RollCallBanner() {
  const rollCall = useMyRollCall({ onEveryScreen: true }).data?.rollCall;
  const path = usePathname();
  return (
    rollCall &&
    path !== '/roll-call' && <Running key={rollCall.id} rollCall={rollCall} path={path} />
  );
}

const useStyles = themedStyles(colors => ({
  prompt: {
    flexGrow: 0,
    borderBottomWidth: 3,
    borderColor: colors.danger,
    backgroundColor: colors.page,
  },
  content: { gap: space.md, paddingVertical: space.lg },
  banner: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  words: { flex: 1 },
}));
