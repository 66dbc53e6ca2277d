import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, RADIUS, SPACE } from '../constants/theme';
import { useBackButton } from '../hooks/useBackButton';
import { useFloatingLayer } from '../hooks/useFloatingLayer';
import { useTheme } from '../hooks/useTheme';
import { Button } from './Button';
import { FadeInView } from './FadeInView';
import { layout } from './layout';
import { Body, Footer } from './Screen';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  /** Keeps low and leaves the screen undimmed, for controls whose effect shows there. */
  isClear?: boolean;
  actions?: ReactNode;
  onClose(): void;
  children: ReactNode;
};

/** Drawn in the app's one slot for dialogs, since two native modals at once freeze Android. */
export function Dialog({ title, isClear, actions, onClose, children }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { cover } = useFloatingLayer();
  useEffect(cover, [cover]);
  useBackButton(onClose);

  return (
    <Portal>
      <KeyboardAvoidingView
        key={title}
        role="dialog"
        aria-label={title}
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.layer, { paddingTop: top + HEADER_HEIGHT }]}
      >
        <Touchable
          aria-hidden
          accessible={false}
          label={t('common.close')}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, !isClear && { backgroundColor: theme.scrim }]}
        />
        <FadeInView
          style={[
            styles.panel,
            isClear && styles.low,
            { backgroundColor: theme.card, paddingBottom: bottom },
          ]}
        >
          <View style={[layout.column, layout.row, styles.heading]}>
            <Text variant="heading" role="heading" numberOfLines={3} style={layout.fill}>
              {title}
            </Text>
            <Button
              shape="round"
              kind="neutral"
              icon={X}
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <Body>{children}</Body>
          {actions && <Footer>{actions}</Footer>}
        </FadeInView>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', overflow: 'hidden' },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  low: { maxHeight: '52%' },
  heading: { paddingTop: SPACE.m, paddingBottom: SPACE.xs },
});
