import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { TextForm } from '../../components/TextForm';
import type { Drawing } from '../session/useDrawing';

const READY_QUESTIONS = ['size', 'start', 'mistake', 'colour'] as const;

export function QuestionDialog({ drawing }: { drawing: Drawing }) {
  const { t } = useTranslation();
  const { ask, draft, setDraft, setIsTyping } = drawing.questions;
  return (
    <Dialog title={t('session.askTitle')} onClose={() => setIsTyping(false)}>
      <TextForm
        autoFocus
        label={t('session.questionLabel')}
        submitLabel={t('session.ask')}
        defaultValue={draft}
        onChangeText={setDraft}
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
    </Dialog>
  );
}
