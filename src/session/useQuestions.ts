import { useEffect, useRef, useState } from 'react';
import { LIMITS, type CoachReply } from '../../common/api';
import { useLanguage } from '../../hooks/useLanguage';
import { useLearnerLevel } from '../../hooks/useLearnerLevel';
import { useSave } from '../../hooks/useSave';
import { toGuide, type GuideRecord } from '../../services/storage/guides';
import { addChatTurns, type ChatTurn } from '../../services/storage/sessions';
import type { ScreenCoach } from '../coach/useCoach';
import { useTalk } from '../coach/useTalk';
import type { CuePlayer } from './CuePlayer';

type Action = NonNullable<CoachReply['action']>;
type Options = {
  sessionId: string;
  guide: GuideRecord;
  coach: ScreenCoach;
  player: CuePlayer;
  actions: Record<Action, () => unknown>;
};

/** These speak for themselves, since the step or the cue is read next. */
const UNSPOKEN: Action[] = ['next', 'back', 'repeat', 'resume'];
const NEEDS_CONFIRMING: Action[] = ['restart', 'easier'];

const costsNoMinutes = (reply: CoachReply) => reply.kind !== 'answer';

/** Questions to the coach. The cues wait for the answer, and the answer shows until they go on. */
export function useQuestions({ sessionId, guide, coach, player, actions }: Options) {
  const language = useLanguage();
  const level = useLearnerLevel(guide.level);
  const save = useSave();
  const conversation = useRef({ stepIndex: 0, turns: [] as ChatTurn[] });
  const [answer, setAnswer] = useState<CoachReply & { question: string }>();
  const [actionToConfirm, setActionToConfirm] = useState<Action>();
  const [isTyping, setIsTyping] = useState(false);
  // What was typed or said stays here until it has been answered.
  const [draft, setDraft] = useState('');

  useEffect(
    () => player.subscribe(({ status }) => status === 'playing' && setAnswer(undefined)),
    [player],
  );

  async function ask(text: string) {
    setIsTyping(false);
    setDraft(text);
    player.interrupt();
    const { stepIndex, cueIndex } = player.getState();
    // Each step starts a new conversation, so that "it" is never an earlier step's part.
    const turns = conversation.current.stepIndex === stepIndex ? conversation.current.turns : [];
    const question = {
      sessionId,
      text,
      level,
      language,
      guide: toGuide(guide),
      step: stepIndex,
      cue: cueIndex,
      turns,
    };
    const reply = await coach.request(
      (backend, signal) => backend.coach(question, signal),
      costsNoMinutes,
    );
    if (!reply) return;

    const exchange: ChatTurn[] = [
      { role: 'user', text },
      { role: 'coach', text: reply.reply },
    ];
    conversation.current = { stepIndex, turns: [...turns, ...exchange].slice(-LIMITS.chatTurns) };
    void save(db => addChatTurns(db, sessionId, exchange));
    setDraft('');
    setAnswer({ ...reply, question: text });
    await actOn(reply);
  }

  async function actOn(reply: CoachReply) {
    const { action } = reply;
    if (action && UNSPOKEN.includes(action)) return actions[action]();

    if (action && NEEDS_CONFIRMING.includes(action)) {
      player.pause();
      setActionToConfirm(action);
    } else if (action) {
      actions[action]();
    } else if (reply.kind === 'caring') {
      // A child who has just spoken of being hurt is not hurried on to the next line.
      player.pause();
    }
    if (await coach.say(reply.reply, { costsNoMinutes: costsNoMinutes(reply) }))
      void player.endInterruption();
  }

  function dismissAnswer() {
    setAnswer(undefined);
    setActionToConfirm(undefined);
    coach.stop();
  }

  function confirmAction() {
    dismissAnswer();
    if (actionToConfirm) actions[actionToConfirm]();
  }

  const talk = useTalk(coach, {
    onStart: player.interrupt,
    onHeard: ask,
    onNothingHeard: player.endInterruption,
  });
  return {
    ask,
    talk,
    answer,
    dismissAnswer,
    actionToConfirm,
    confirmAction,
    draft,
    setDraft,
    isTyping,
    setIsTyping,
    retry: draft ? () => ask(draft) : undefined,
  };
}
