import { useEffect, useEffectEvent, useState } from 'react';
import { useLanguage } from '../../hooks/useLanguage';
import type { GuideDraft } from '../../services/storage/guides';
import { type GuideOptions, requestGuide } from '../coach/requestGuide';
import type { ScreenCoach } from '../coach/useCoach';
import { useSayOnArrival } from '../coach/useSayOnArrival';

/** The guide on show, and the ways of asking for another version of it. */
export function useGuideDraft(first: GuideDraft, coach: ScreenCoach) {
  const language = useLanguage();
  const [draft, setDraft] = useState({ ...first, attempt: 0 });
  const { guide, photo, attempt } = draft;
  // A lesson's note only names its skill, and browsing lessons should cost no minutes.
  useSayOnArrival(coach, guide.source === 'lesson' ? undefined : first.note);

  const prefetchFirstStep = useEffectEvent(() =>
    coach.prefetchSpeech(guide.steps[0].instruction, guide.language),
  );
  useEffect(() => prefetchFirstStep(), [guide]);

  async function regenerate(changes: Partial<GuideOptions>) {
    const options = {
      prompt: guide.prompt ?? undefined,
      photo,
      level: guide.level,
      language,
      attempt,
      ...changes,
    };
    const next = await coach.request(requestGuide(options));
    if (!next) return;
    setDraft({ ...next, attempt: options.attempt });
    if (next.note) void coach.say(next.note);
  }

  return {
    ...draft,
    canRegenerate: Boolean(guide.prompt ?? photo),
    regenerate,
    tryAgain: () => regenerate({ attempt: attempt + 1 }),
  };
}
