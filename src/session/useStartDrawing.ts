import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useStack } from '../../navigation/routes';
import type { Photo } from '../../services/photo';
import { saveGuide, type GuideRecord } from '../../services/storage/guides';
import { openSession, type Mode, findUnfinishedLesson } from '../../services/storage/sessions';

export function useStartDrawing(how: 'navigate' | 'replace' = 'navigate') {
  const navigation = useStack();
  const { files } = useServices();
  const save = useSave();
  const [start] = useAsyncAction((guide: GuideRecord, mode: Mode, photo?: Photo) =>
    save(async db => {
      const guideId = findUnfinishedLesson(db, guide.lessonId, guide.language);
      if (!guideId) await saveGuide(db, files, guide, photo);
      const params = { sessionId: openSession(db, guideId ?? guide.id, mode).id };
      if (how === 'replace') navigation.replace('Drawing', params);
      else navigation.navigate('Drawing', params);
    }),
  );
  return start;
}
