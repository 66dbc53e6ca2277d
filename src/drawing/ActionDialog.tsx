import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { layout } from '../../components/layout';
import { CoachBubble } from '../coach/CoachBubble';
import type { Drawing } from '../session/useDrawing';

/** Asks before the coach starts over or makes the drawing easier. */
export function ActionDialog({ drawing }: { drawing: Drawing }) {
  const { t } = useTranslation();
  const { answer, actionToConfirm, confirmAction, dismissAnswer } = drawing.questions;
  if (!answer || !actionToConfirm) return null;
  return (
    <Dialog
      title={t(actionToConfirm === 'restart' ? 'session.restart' : 'session.easier')}
      onClose={dismissAnswer}
      actions={
        <View style={layout.columns}>
          <Button
            kind="secondary"
            icon={X}
            label={t('common.no')}
            onPress={dismissAnswer}
            style={layout.fill}
          />
          <Button
            icon={Check}
            label={t('common.yes')}
            onPress={confirmAction}
            style={layout.fill}
          />
        </View>
      }
    >
      <CoachBubble mood={drawing.coach.state} text={answer.reply} />
    </Dialog>
  );
}
