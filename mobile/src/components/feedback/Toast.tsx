import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../primitives/Icon';
import { SlideIn } from '../primitives/SlideIn';
import { Text } from '../primitives/Text';
import { useAnnouncement } from '../primitives/useAnnouncement';

const TOAST_DURATION_MS = 4000;

const TOAST_ICONS = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  info: 'information-circle',
} satisfies Record<string, IconName>;

type ToastTone = keyof typeof TOAST_ICONS;
type ShowToast = (message: string, tone?: ToastTone) => void;

interface ToastProps {
  message: string;
  tone: ToastTone;
}

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor.');
  return showToast;
}

function Toast({ message, tone }: ToastProps) {
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <View
      className="pointer-events-none absolute inset-x-0 px-gutter pt-2"
      style={{ top: insets.top }}
    >
      <SlideIn offset={-16}>
        <View className="flex-row items-center gap-2.5 rounded-control border border-accentBorder bg-surfaceRaised p-3.5">
          <Icon name={TOAST_ICONS[tone]} color={tone} />
          <Text role="status" variant="secondaryStrong" className="flex-1">
            {message}
          </Text>
        </View>
      </SlideIn>
    </View>
  );
}

/** Shows one toast at a time at the top of the screen, where no footer or keyboard covers it. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => setToast({ message, tone }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext.Provider value={showToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext.Provider>
  );
}
