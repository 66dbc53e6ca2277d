import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { LIMITS } from '../common/api';
import { isRightToLeft } from '../common/languages';
import { RADIUS, SPACE, TOUCH } from '../constants/theme';
import { getFontStyle, TEXT_STYLES } from '../constants/typography';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLanguage } from '../hooks/useLanguage';
import { useTheme } from '../hooks/useTheme';
import { Button } from './Button';
import { layout } from './layout';
import { Text } from './Text';

type Props = Pick<
  TextInputProps,
  'autoFocus' | 'defaultValue' | 'inputMode' | 'onChangeText' | 'placeholder'
> & {
  label: string;
  submitLabel: string;
  error?: string;
  disabled?: boolean;
  isBusy?: boolean;
  onSubmit(text: string): void;
};

/** One labelled field, its button, and its error. */
export function TextForm({
  label,
  submitLabel,
  error,
  disabled,
  isBusy,
  defaultValue = '',
  onChangeText,
  onSubmit,
  ...input
}: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const language = useLanguage();
  const [text, setText] = useState(defaultValue);

  const isTooLong = text.trim().length > LIMITS.userText;
  const complaint = isTooLong ? t('common.tooLong') : error;
  const canSubmit = text.trim() !== '' && !isTooLong && !disabled;
  const submit = () => canSubmit && !isBusy && onSubmit(text.trim());
  useAnnouncement(complaint);

  return (
    <View style={styles.form}>
      <Text variant="caption" hint>
        {label}
      </Text>
      <View style={[layout.row, styles.form]}>
        <TextInput
          {...input}
          aria-label={label}
          value={text}
          readOnly={disabled}
          onChangeText={typed => {
            setText(typed);
            onChangeText?.(typed);
          }}
          onSubmitEditing={submit}
          enterKeyHint="done"
          placeholderTextColor={theme.hint}
          maxFontSizeMultiplier={TEXT_STYLES.label.grows}
          style={[
            styles.field,
            getFontStyle('body', language),
            {
              color: theme.text,
              backgroundColor: theme.card,
              borderColor: complaint ? theme.dangerText : theme.track,
              textAlign: isRightToLeft(language) ? 'right' : 'left',
            },
          ]}
        />
        <Button
          shape="round"
          icon={ArrowRight}
          label={submitLabel}
          disabled={!canSubmit}
          isBusy={isBusy}
          onPress={submit}
          style={styles.submit}
        />
      </View>
      {complaint && (
        <Text variant="small" role="alert" colour={theme.dangerText}>
          {complaint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.s },
  field: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH.drawing,
    paddingHorizontal: SPACE.l,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
  },
  submit: { width: TOUCH.drawing, height: TOUCH.drawing, borderRadius: RADIUS.card },
});
