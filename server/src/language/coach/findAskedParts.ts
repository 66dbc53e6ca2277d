import { minBy, uniq } from 'es-toolkit';
import { canName, listNamed, splitIntoPhrases, type Phrase } from './names';
import { isSameFigure, type Part, type Picture } from './picture';

/** The parts and figures that the phrases name, in the order said, or `missing` if one is not known. */
export function findAskedParts(phrases: Phrase[], picture: Picture): Part[] | 'missing' {
  const namedFigures = phrases.flatMap((phrase, at) => {
    const figure = findFigure(phrase, picture);
    return figure ? { figure, at } : [];
  });
  const findOwner = (at: number) => minBy(namedFigures, named => Math.abs(named.at - at))?.figure;

  const found = phrases.map(
    (phrase, at) => findFigure(phrase, picture) ?? findPart(phrase, findOwner(at), picture),
  );
  const unfound = phrases.filter((phrase, at) => !found[at] && isMeantAsName(phrase));
  const named = uniq(found.filter(part => part !== undefined));

  if (unfound.some(phrase => canName('part', phrase))) return 'missing';
  // A stray subject, as in "Mummy, where is the tail?", does not spoil a question about a part.
  if (unfound.length > 0 && (named.length === 0 || mayPickAFigure(unfound, picture)))
    return 'missing';

  // In "the dog's ears", the dog only says whose ears they are.
  const isOwner = (figure: Part) => named.some(part => part.name && isSameFigure(part, figure));
  return named.filter(part => part.name || !isOwner(part));
}

function findFigure(phrase: Phrase, { figures }: Picture) {
  const subjects = listNamed('subject', [phrase]);
  return figures.find(({ subject = '' }) => subjects.includes(subject));
}

function findPart(phrase: Phrase, owner: Part | undefined, { parts, step }: Picture) {
  const names = listNamed('part', [phrase]);
  const matches = parts.filter(({ name = '' }) => names.includes(name));
  const owned = owner ? matches.filter(part => isSameFigure(part, owner)) : matches;
  const candidates = owned.length > 0 ? owned : matches.filter(part => !part.subject);

  // "Feet" can mean the legs, but not where the picture has a part that is called the feet.
  const said = phrase.words.map(word => word.exact).join('');
  const exact = candidates.filter(part => part.label?.toLowerCase().endsWith(said));
  const best = exact.length > 0 ? exact : candidates;
  // Of two figures' ears, those of the figure being drawn are meant.
  const currentFigure = parts.findLast(part => part.lines.length > 0 && part.step <= step)?.figure;
  return best.find(part => part.figure === currentFigure) ?? best.at(0);
}

const isMeantAsName = (phrase: Phrase) =>
  phrase.meanings.length > 0 &&
  phrase.meanings.every(({ kind }) => kind === 'part' || kind === 'subject');

/** An older guide does not say which of its figures is the dog of its title. */
function mayPickAFigure(phrases: Phrase[], { guide, parts, language }: Picture) {
  const inTitle = listNamed('subject', splitIntoPhrases(guide.title, language));
  return (
    parts.some(part => part.figure > 1) &&
    listNamed('subject', phrases).some(subject => inTitle.includes(subject))
  );
}
