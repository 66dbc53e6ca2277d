import type { GuideReply, GuideRequest } from '../../../../common/api';
import { buildSteps } from '../../sketchbook/steps/buildSteps';
import { createPlainReading, type SceneReading } from '../../language/idea/readIdea';
import { composeScene } from '../../sketchbook/scene/composeScene';
import type { Figure, Idea } from '../../sketchbook/scene/idea';
import { translate, translateStep } from '../../language/text/texts';
import { buildTitle } from '../../language/idea/titles';

export function createSketchbookGuide(
  reading: SceneReading,
  { level, language, attempt }: GuideRequest,
): GuideReply {
  const { sketch, drawn } = composeScene(reading.idea, level, attempt);
  const notes = [
    reading.hasStandIn && translate(language, 'guide:standIn'),
    (reading.isPartial || !showsAllOf(reading.idea, drawn)) && translate(language, 'guide:partial'),
  ];
  return {
    title: buildTitle(drawn, language),
    steps: buildSteps(sketch, { level, getSentence: key => translateStep(language, key) }),
    note: notes.filter(Boolean).join(' ') || undefined,
  };
}

/** The guide for a subject that was chosen as the closest to an idea, with a note that says so. */
export function createStandInGuide(
  { subject, setting }: { subject: string; setting?: string },
  request: GuideRequest,
): GuideReply {
  return createSketchbookGuide(
    { ...createPlainReading(subject, setting), hasStandIn: true },
    request,
  );
}

function showsAllOf(asked: Idea, drawn: Idea) {
  return (
    showsFigure(asked.main, drawn.main) &&
    (!asked.other ||
      (showsFigure(asked.other, drawn.other) && asked.other.carries === drawn.other?.carries)) &&
    (!asked.setting || asked.setting === drawn.setting)
  );
}

const showsFigure = (asked: Figure, drawn?: Figure) =>
  asked.count === drawn?.count &&
  asked.accessories.every(accessory => drawn.accessories.includes(accessory));
