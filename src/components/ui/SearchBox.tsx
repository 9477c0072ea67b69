// A search input that reports its words once typing pauses.

import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { limits } from '@domain/rules/limits';
import { size, space } from '@/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { TextBox } from './TextBox';

const PAUSE_MS = 200;

interface Props {
  label: string;
  placeholder?: string;
  onSearch: (words: string) => void;
}

export function SearchBox({ label, placeholder = label, onSearch }: Props) {
  const [typed, setTyped] = useState('');
  const search = useEffectEvent(onSearch);
  useEffect(() => {
    const pause = setTimeout(() => search(typed.trim()), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);

  return (
    <View style={styles.frame}>
      <TextBox
        role="searchbox"
        label={label}
        placeholder={placeholder}
        value={typed}
        onChangeText={setTyped}
        maxLength={limits.search}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, typed !== '' && styles.clearOfButton]}
      />
      <View style={styles.lens}>
        <Icon name="search" color="muted" />
      </View>
      {typed ? (
        <View style={styles.clear}>
          <IconButton
            label="Clear"
            icon="close-circle"
            variant="quiet"
            onPress={() => setTyped('')}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { minHeight: size.button, paddingLeft: size.touch, paddingRight: space.sm },
  clearOfButton: { paddingRight: size.touch },
  lens: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
