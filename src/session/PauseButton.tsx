import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { TOUCH } from '../../constants/theme';
import type { Drawing } from './useDrawing';

/** Pauses and resumes the cues. Once a step is done, it plays that step again. */
export function PauseButton({ drawing: { player, playback, actions } }: { drawing: Drawing }) {
  const { t } = useTranslation();
  const look = { shape: 'round', kind: 'soft', style: styles.button } as const;
  if (playback.status === 'playing')
    return <Button icon={Pause} label={t('session.pause')} onPress={player.pause} {...look} />;
  if (playback.phase === 'done')
    return (
      <Button icon={RotateCcw} label={t('session.showAgain')} onPress={actions.repeat} {...look} />
    );
  return <Button icon={Play} label={t('session.resume')} onPress={player.resume} {...look} />;
}

const styles = StyleSheet.create({ button: { width: TOUCH.drawing, height: TOUCH.drawing } });
