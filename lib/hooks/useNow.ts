import { millisecondsInMinute } from 'date-fns/constants';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

/**
 * The current time, refreshed at each minute boundary while the screen has focus. Timers pause in
 * the background, so it also refreshes on focus and on returning to the foreground.
 */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const refreshTime = (): void => {
        clearTimeout(timer);
        setNow(new Date());
        timer = setTimeout(refreshTime, millisecondsInMinute - (Date.now() % millisecondsInMinute));
      };
      refreshTime();
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') refreshTime();
      });
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    }, []),
  );

  return now;
}
