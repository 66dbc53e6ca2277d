import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { TextForm } from '../../components/TextForm';
import type { Drawing } from './useDrawing';

const READY_QUESTIONS = ['size', 'start', 'mistake', 'colour'] as const;

export function QuestionSheet({ drawing }: { drawing: Drawing }) {
  const { t } = useTranslation();
  const { ask, draft, setIsTyping } = drawing.questions;
  return (
    <BottomSheet title={t('session.askTitle')} onClose={() => setIsTyping(false)}>
      <TextForm
        autoFocus
        label={t('session.questionLabel')}
        submitLabel={t('session.ask')}
        defaultValue={draft.current}
        onChangeText={text => (draft.current = text)}
        onSubmit={ask}
      />
      <View style={layout.wrap}>
        {READY_QUESTIONS.map(name => t(`session.readyQuestions.${name}`)).map(question => (
          <Button
            key={question}
            shape="pill"
            kind="secondary"
            label={question}
            onPress={() => ask(question)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
