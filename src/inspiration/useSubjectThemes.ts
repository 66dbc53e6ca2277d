import { useEffect, useState } from 'react';
import type { SubjectsReply } from '../../common/api';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';

export type SubjectTheme = SubjectsReply['themes'][number];

/** The sketchbook's subjects, by theme. There are none offline, or until the backend has answered. */
export function useSubjectThemes() {
  const { backend, logError } = useServices();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const [themes, setThemes] = useState<SubjectTheme[]>([]);

  useEffect(() => {
    if (isOnline)
      backend.subjects(language).then(
        reply => setThemes(reply.themes),
        error => logError('listing the subjects', error),
      );
  }, [backend, isOnline, language, logError]);

  return isOnline ? themes : [];
}
