import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useStack } from '../../navigation/routes';
import { saveArtwork, type Hanging } from '../../services/storage/artworks';

/** Hangs the drawing once the coach has had its look, and until then guards against leaving. */
export function useSaveArtwork(hanging: Hanging, isCoachLooking: boolean) {
  const navigation = useStack();
  const { files } = useServices();
  const save = useSave();
  const [stage, setStage] = useState<'choosing' | 'waiting' | 'saving' | 'hung'>('choosing');
  const [exit, setExit] = useState<NavigationAction>();
  usePreventRemove(stage !== 'hung', ({ data }) => setExit(data.action));

  const moveOn = useEffectEvent(async () => {
    if (stage === 'waiting' && !isCoachLooking) {
      setStage('saving');
      setStage((await save(db => saveArtwork(db, files, hanging))) ? 'hung' : 'choosing');
    } else if (stage === 'hung') {
      navigation.reset({
        index: 1,
        routes: [{ name: 'Home' }, { name: 'Museum', params: { celebrates: true } }],
      });
    }
  });
  useEffect(() => void moveOn(), [stage, isCoachLooking]);

  return {
    hang: () => stage === 'choosing' && setStage('waiting'),
    isHanging: stage !== 'choosing',
    leaving: exit && {
      onConfirm: async () => navigation.dispatch(exit),
      onClose: () => setExit(undefined),
    },
  };
}
