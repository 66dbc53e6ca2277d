import { PortalProvider } from '@gorhom/portal';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../components/layout';
import { Toast } from '../../components/Toast';
import { SPACE } from '../../constants/theme';
import { useTimedValue } from '../../hooks/useTimedValue';
import { FloatingLayerContext } from '../../hooks/useFloatingLayer';
import { AlwaysDarkContext, useTheme } from '../../hooks/useTheme';
import { ToastContext, type ToastKey } from '../../hooks/useToast';
import { Crayons } from '../crayons/Crayons';

const TOAST_MS = 6000;
const ABOVE_FOOTERS = 256;

/** What floats above the screens, from the bottom up: dialogs, a toast, and the crayons. */
export function FloatingLayer({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useTimedValue<{ key: ToastKey; undo?(): void }>(TOAST_MS);
  const showToast = useCallback(
    (key: ToastKey, undo?: () => void) => setToast({ key, undo }),
    [setToast],
  );
  const [isDarkened, darken] = useHold();
  const [isCovered, cover] = useHold();
  const layer = useMemo(() => ({ darken, cover }), [darken, cover]);

  function undoAndHide() {
    toast?.undo?.();
    setToast(undefined);
  }

  return (
    <FloatingLayerContext value={layer}>
      <ToastContext value={showToast}>
        <AlwaysDarkContext value={isDarkened}>
          <StatusBar barStyle={isDarkened || theme.isDark ? 'light-content' : 'dark-content'} />
          <PortalProvider>
            <View aria-hidden={isCovered} collapsable={false} style={layout.fill}>
              <AlwaysDarkContext value={false}>{children}</AlwaysDarkContext>
            </View>
          </PortalProvider>
          {toast && (
            <View style={[styles.toast, { bottom: bottom + ABOVE_FOOTERS }]}>
              <Toast text={t(`toast.${toast.key}`)} onUndo={toast.undo && undoAndHide} />
            </View>
          )}
          <Crayons />
        </AlwaysDarkContext>
      </ToastContext>
    </FloatingLayerContext>
  );
}

/** True while anybody holds it. */
function useHold() {
  const [holders, setHolders] = useState(0);
  const hold = useCallback(() => {
    setHolders(count => count + 1);
    return () => setHolders(count => count - 1);
  }, []);
  return [holders > 0, hold] as const;
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: SPACE.l, right: SPACE.l, pointerEvents: 'box-none' },
});
