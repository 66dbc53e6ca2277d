import type { GuideReply, GuideRequest } from '../../../common/api';
import { teach } from '../drawing/teach';
import type { Reading } from '../idea/readIdea';
import { composeScene } from '../scene/composeScene';
import type { Figure, Idea } from '../scene/idea';
import { say } from '../text/texts';
import { titleOf } from './titles';

export function sketchbookGuide(
  reading: Reading,
  { level, language, attempt }: GuideRequest,
): GuideReply {
  const { sketch, drawn } = composeScene(reading.idea, level, attempt);
  const notes = [
    reading.hasStandIn && say(language, 'guide:standIn'),
    (reading.isPartial || !showsAllOf(reading.idea, drawn)) && say(language, 'guide:partial'),
  ];
  return {
    title: titleOf(drawn, language),
    steps: teach(sketch, { level, sentenceOf: key => say(language, `steps:${key}`) }),
    note: notes.filter(Boolean).join(' ') || undefined,
  };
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
