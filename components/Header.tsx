import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HEADER_HEIGHT, SPACE, TOUCH } from '../constants/theme';
import { useContentSize } from '../hooks/useContentSize';
import { Button } from './Button';
import { layout } from './layout';
import { Text } from './Text';

type Props = {
  title?: ReactNode;
  /** Takes the place of the button that leaves the screen. */
  leading?: ReactNode;
  children?: ReactNode;
};

export function Header({ title, leading = <BackButton />, children }: Props) {
  const { isNarrow } = useContentSize();
  return (
    <View style={styles.header}>
      {leading}
      <View style={layout.fill}>
        {typeof title === 'string' ? (
          <Text
            variant={isNarrow && children ? 'label' : 'heading'}
            role="heading"
            numberOfLines={2}
            adjustsFontSizeToFit
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {children}
      <View style={styles.underCrayonToggle} />
    </View>
  );
}

export function BackButton({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leave = () => navigation.isFocused() && navigation.goBack();
  return (
    <Button
      shape="round"
      kind="neutral"
      icon={ChevronLeft}
      label={t('common.goBack')}
      onPress={onPress ?? leave}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
  },
  underCrayonToggle: { width: TOUCH.least },
});
