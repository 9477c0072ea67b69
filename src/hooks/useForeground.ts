// Counts the app's returns to the foreground, for effects that must run again at each.

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export function useForegroundCount() {
  const [count, setCount] = useState(0);
  useEffect(() => {
    const listener = AppState.addEventListener('change', state => {
      if (state === 'active') setCount(previous => previous + 1);
    });
    return () => listener.remove();
  }, []);
  return count;
}
