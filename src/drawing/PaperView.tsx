import { useRef } from 'react';
import { View, type ScrollView } from 'react-native';
import { Header } from '../../components/Header';
import { layout } from '../../components/layout';
import { PermissionNotice } from '../../components/PermissionNotice';
import { Body, Screen } from '../../components/Screen';
import { StepProgress } from '../../components/StepProgress';
import { Text } from '../../components/Text';
import { useContentSize } from '../../hooks/useContentSize';
import { CoachBubble } from '../coach/CoachBubble';
import { CoachNotice } from '../coach/CoachNotice';
import { MinutesPill } from '../minutes/MinutesPill';
import { PaperControls } from './PaperControls';
import { StepCanvas } from './StepCanvas';
import { useCoachWords } from '../session/useCoachWords';
import type { Drawing } from '../session/useDrawing';

export function PaperView({ drawing }: { drawing: Drawing }) {
  const { session, guide, coach, index, step } = drawing;
  const { isNarrow, isShort } = useContentSize();
  const words = useCoachWords(drawing);
  const body = useRef<ScrollView>(null);
  const showNews = () =>
    (words || coach.error || !coach.isAvailable) && body.current?.scrollToEnd();

  return (
    <Screen>
      <Header
        title={
          <Text variant={isNarrow ? 'caption' : 'heading'} role="heading">
            {drawing.stepLabel}
          </Text>
        }
      >
        <MinutesPill isBare={isNarrow} />
      </Header>
      <View style={layout.column}>
        <StepProgress step={index} steps={guide.steps.length} />
      </View>
      <Body ref={body} onContentSizeChange={showNews}>
        <StepCanvas drawing={drawing} />
        {!(words && isShort) && (
          <CoachBubble
            text={step.instruction}
            language={guide.language}
            mood={words ? 'idle' : coach.state}
            onReplay={coach.isAvailable ? drawing.repeat : undefined}
          />
        )}
        {words && (
          <CoachBubble
            {...words}
            mood={coach.state}
            onReplay={isShort ? drawing.repeat : undefined}
          />
        )}
        <CoachNotice
          coach={coach}
          during="drawing"
          guideLevel={guide.level}
          sessionId={session.id}
        />
        {coach.isAvailable && <PermissionNotice name="microphone" />}
      </Body>
      <PaperControls drawing={drawing} />
    </Screen>
  );
}
