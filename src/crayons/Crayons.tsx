import Highlighter from 'lucide-react-native/icons/highlighter';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import {
  CRAYONS,
  HEADER_HEIGHT,
  RADIUS,
  SPACE,
  TOUCH,
  type CrayonName,
} from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { useTheme } from '../../hooks/useTheme';
import { CrayonBox } from './CrayonBox';
import { Doodle } from './Doodle';

/** Doodling over the whole app. The toggle floats in the place that every header leaves free. */
export function Crayons() {
  const { t } = useTranslation();
  const theme = useTheme();
  const { top } = useSafeAreaInsets();
  const [isOn, setIsOn] = useState(false);
  const [crayon, setCrayon] = useState<CrayonName>('pink');
  const [page, setPage] = useState(0);

  function toggle() {
    Keyboard.dismiss();
    setIsOn(!isOn);
  }
  useBackButton(isOn ? toggle : undefined);

  return (
    <View
      accessibilityViewIsModal={isOn}
      style={[StyleSheet.absoluteFill, styles.layer, { paddingTop: top }]}
    >
      {isOn && <Doodle key={page} colour={CRAYONS[crayon]} />}
      <View style={styles.header}>
        <Touchable
          role="switch"
          aria-checked={isOn}
          label={t('crayons.title')}
          onPress={toggle}
          style={[
            layout.centred,
            styles.toggle,
            { backgroundColor: isOn ? CRAYONS.purple : theme.control, borderColor: theme.border },
          ]}
        >
          <Icon
            icon={isOn ? X : Highlighter}
            colour={isOn || theme.isDark ? theme.onAccent : CRAYONS.purple}
          />
        </Touchable>
      </View>
      {isOn && <CrayonBox chosen={crayon} onChoose={setCrayon} onClear={() => setPage(page + 1)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'space-between', overflow: 'hidden', pointerEvents: 'box-none' },
  header: {
    height: HEADER_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: SPACE.l,
    pointerEvents: 'box-none',
  },
  toggle: { width: TOUCH.least, height: TOUCH.least, borderWidth: 1, borderRadius: RADIUS.pill },
});
