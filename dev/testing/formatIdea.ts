import { compact } from 'es-toolkit';
import type { Figure, Idea } from '../../server/src/sketchbook/scene/idea';

/** An idea on one line, for tests and tools: `2 cat +hat sad in, car @snow`. */
export function formatIdea({ figures, setting }: Idea) {
  return compact([figures.map(formatFigure).join(', '), setting && `@${setting}`]).join(' ');
}

function formatFigure(figure: Figure) {
  const { count, size, subject, isMe, accessories, eyeCount, mood, action, item, relation } =
    figure;
  return compact([
    count > 1 && count,
    size,
    isMe ? 'me' : subject,
    ...accessories.map(accessory => `+${accessory}`),
    eyeCount && `eyes:${eyeCount}`,
    mood,
    action,
    item && `${item.use}:${item.count ?? ''}${item.subject}`,
    ...(figure.colours ?? []).map(({ name, detail }) => compact([name, detail]).join(':')),
    figure.isOnHead ? 'onHead' : relation,
  ]).join(' ');
}
