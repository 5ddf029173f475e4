import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { Icon } from './icon';
import { Text } from './text';

const TONES = {
  success: { icon: CircleCheck, color: 'hit', durationMs: 3000 },
  info: { icon: Info, color: 'accent', durationMs: 4000 },
  error: { icon: CircleAlert, color: 'destructive', durationMs: 6000 },
} as const;

interface Toast {
  message: string;
  tone: keyof typeof TONES;
}

type ShowToast = (message: string, tone?: Toast['tone']) => void;

const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(() => setToast(null), TONES[toast.tone].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (showToast === null) throw new Error('useToast requires a ToastProvider');
  return showToast;
}

/** Draws the current toast `topInset` points below the top of its parent. Touches pass through. */
export function ToastViewport({ topInset }: { topInset: number }): ReactElement | null {
  const toast = useContext(CurrentToastContext);
  if (toast === null) return null;

  const { icon, color } = TONES[toast.tone];
  return (
    <View className="pointer-events-none absolute inset-x-0 px-3 pt-1" style={{ top: topInset }}>
      <Animated.View key={toast.message} entering={FadeInUp.duration(180)}>
        <View className="min-h-12 flex-row items-center gap-2.5 rounded-2xl border border-border bg-card px-4 py-3 shadow-lg shadow-black/10 dark:bg-muted">
          <Icon as={icon} color={color} />
          <Text className="flex-1 font-medium">{toast.message}</Text>
        </View>
      </Animated.View>
    </View>
  );
}
