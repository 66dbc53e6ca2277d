import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useStack } from '../../navigation/routes';
import { type NewArtwork, saveArtwork } from '../../services/storage/artworks';
import type { ReviewState } from './useReview';

/** Gives a function that hangs the drawing, once the coach has had its look, and opens the Museum. */
export function useSaveArtwork({ verdict, waitForVerdict }: ReviewState) {
  const navigation = useStack();
  const { files } = useServices();
  const save = useSave();

  return useAsyncAction(async (artwork: Omit<NewArtwork, 'review'>) => {
    const review = (await waitForVerdict())?.review;
    const isSaved = await save(db => saveArtwork(db, files, { ...artwork, review }));
    if (!isSaved) return;
    const unheardFeedback = verdict ? undefined : review?.feedback;
    navigation.reset({
      index: 1,
      routes: [{ name: 'Home' }, { name: 'Museum', params: { celebrates: true, unheardFeedback } }],
    });
  });
}
