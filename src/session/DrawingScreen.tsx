import { useFocusEffect } from '@react-navigation/native';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { TraceView } from '../trace/TraceView';
import { PaperView } from './PaperView';
import { QuestionSheet } from './QuestionSheet';
import { useDrawing } from './useDrawing';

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
      {drawing.questions.isTyping && <QuestionSheet drawing={drawing} />}
    </>
  );
}
