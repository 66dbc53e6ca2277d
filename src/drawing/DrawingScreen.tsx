import { useFocusEffect } from '@react-navigation/native';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { TraceView } from '../trace/TraceView';
import { ActionDialog } from './ActionDialog';
import { PaperView } from './PaperView';
import { QuestionDialog } from './QuestionDialog';
import { useDrawing } from '../session/useDrawing';

export function DrawingScreen({ route }: ScreenProps<'Drawing'>) {
  const drawing = useDrawing(route.params.sessionId);
  useFocusEffect(useServices().phone.keepAwake);
  return (
    <>
      {drawing.session.mode === 'ar' ? (
        <TraceView drawing={drawing} />
      ) : (
        <PaperView drawing={drawing} />
      )}
      {drawing.questions.isTyping && <QuestionDialog drawing={drawing} />}
      <ActionDialog drawing={drawing} />
    </>
  );
}
