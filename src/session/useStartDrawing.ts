import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useStack } from '../../navigation/routes';
import type { Photo } from '../../services/photo';
import { saveGuide, type GuideRecord } from '../../services/storage/guides';
import { openSession, findUnfinishedCopy, type Mode } from '../../services/storage/sessions';

export function useStartDrawing() {
  const navigation = useStack();
  const { files } = useServices();
  const save = useSave();
  const [start] = useAsyncAction((guide: GuideRecord, mode: Mode, photo?: Photo) =>
    save(async db => {
      const guideId = findUnfinishedCopy(db, guide);
      if (!guideId) await saveGuide(db, files, guide, photo);
      navigation.navigate('Drawing', { sessionId: openSession(db, guideId ?? guide.id, mode).id });
    }),
  );
  return start;
}
