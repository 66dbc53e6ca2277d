import { useState } from 'react';
import { CloseNoticeContext } from '../../components/Notice';
import { PermissionNotice } from '../../components/PermissionNotice';
import { CoachNotice } from '../coach/CoachNotice';
import type { ScreenCoach } from '../coach/useCoach';
import type { Drawing } from './useDrawing';

type Lack = 'network' | 'minutes' | 'microphone';

function findLack(coach: ScreenCoach): Lack {
  if (!coach.isOnline) return 'network';
  return coach.hasMinutes ? 'microphone' : 'minutes';
}

/** Why the coach is quiet or cannot hear. Each reason can be closed, and then stays closed. */
export function DrawingNotice({
  drawing: { session, guide, coach, questions },
}: {
  drawing: Drawing;
}) {
  const [closed, setClosed] = useState<Lack[]>([]);
  if (coach.isAvailable && coach.error) {
    return (
      <CloseNoticeContext value={coach.clearError}>
        <CoachNotice coach={coach} during="drawing" onRetry={questions.retry} />
      </CloseNoticeContext>
    );
  }

  const lack = findLack(coach);
  if (closed.includes(lack)) return null;
  return (
    <CloseNoticeContext value={() => setClosed([...closed, lack])}>
      {lack === 'microphone' ? (
        <PermissionNotice name="microphone" />
      ) : (
        <CoachNotice
          coach={coach}
          during="drawing"
          guideLevel={guide.level}
          sessionId={session.id}
        />
      )}
    </CloseNoticeContext>
  );
}
