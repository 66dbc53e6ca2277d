import { useRef, useState } from 'react';
import { LIMITS, type CoachReply } from '../../common/api';
import { useLearnerLevel } from '../../hooks/useLearnerLevel';
import { useProfile } from '../../hooks/useProfile';
import { useSave } from '../../hooks/useSave';
import type { GuideRecord } from '../../services/storage/guides';
import { addChatTurns, type ChatTurn, type Session } from '../../services/storage/sessions';
import type { ScreenCoach } from '../coach/useCoach';

type Context = {
  session: Session;
  guide: GuideRecord;
  coach: ScreenCoach;
  showing: string;
  moves: Record<NonNullable<CoachReply['action']>, () => void>;
};

/** Questions to the coach. Showing a step starts a new conversation, so "it" is never an old part. */
export function useQuestions({ session, guide, coach, moves, showing }: Context) {
  const profile = useProfile();
  const level = useLearnerLevel(guide.level);
  const save = useSave();
  const [conversation, setConversation] = useState({ showing, turns: [] as ChatTurn[] });
  const [isTyping, setIsTyping] = useState(false);
  /** What has been typed stays until it has been answered. */
  const draft = useRef('');

  const { turns } = conversation;
  if (conversation.showing !== showing) setConversation({ showing, turns: [] });

  function ask(text: string) {
    setIsTyping(false);
    const question = {
      sessionId: session.id,
      text,
      level,
      language: profile.language,
      guide: { title: guide.title, steps: guide.steps },
      step: session.currentStep,
      turns: turns.slice(-LIMITS.chatTurns),
    };
    coach.request(
      (backend, signal) => backend.coach(question, signal),
      ({ reply, action }) => {
        const exchange: ChatTurn[] = [
          { role: 'user', text },
          { role: 'coach', text: reply },
        ];
        void save(db => addChatTurns(db, session.id, exchange));
        draft.current = '';
        setConversation({ showing, turns: action ? [] : [...turns, ...exchange] });
        if (action) moves[action]();
        else coach.say(reply);
      },
    );
  }

  const [asked, answered] = turns.slice(-2);
  const latest = turns.length > 0 ? { question: asked.text, answer: answered.text } : undefined;
  return { ask, latest, draft, isTyping, setIsTyping };
}
