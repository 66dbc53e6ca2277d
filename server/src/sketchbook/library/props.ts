import { memoize } from 'es-toolkit';
import * as z from 'zod';
import type { Level } from '../../../../common/levels';
import { COLOURS, isPaint } from '../format/palette';
import { wordList } from '../format/readSketch';
import { ANCHORS } from '../format/sketch';
import { openSketchFolder } from './sketchFolder';

// docs/scenes.md and docs/outfits.md explain the attributes that are read here.

const SIDE_VIEW = '.side';

export const settings = openSketchFolder('settings');

export const accessories = openSketchFolder('accessories');

const settingAttributes = z
  .object({
    'data-usual-subject': z.string(),
    'data-floor': z.enum(['ground', 'water', 'seabed', 'none']),
    'data-flooded': z.string().refine(isPaint).optional(),
    'data-loose': wordList,
    'data-footing': z.string().optional(),
    'data-accessories': wordList,
  })
  .transform(given => ({
    usualSubject: given['data-usual-subject'],
    floor: given['data-floor'],
    floodedPaint: given['data-flooded'],
    looseParts: given['data-loose'],
    footingStep: given['data-footing'],
    accessories: given['data-accessories'],
  }));

/** The ways of fitting an accessory to its wearer, in the order that they are put on. */
export const FITS = [
  'face',
  'scattered',
  'pattern',
  'sides',
  'underneath',
  'lowerBody',
  'feet',
  'clothes',
  'front',
  'waist',
  'head',
  'anchor',
  'held',
] as const;

const accessoryAttributes = z
  .object({
    'data-fit': z.enum(FITS).default('anchor'),
    'data-worn-on': z.string().optional(),
    'data-needs': wordList,
    'data-with': wordList,
    'data-replaces': wordList,
    'data-not-for': wordList,
    'data-things': z.enum(['yes', 'no']).default('yes'),
    'data-spare-colour': z.enum(COLOURS).optional(),
    'data-layer': z.enum(['front', 'behind']).default('front'),
    'data-under': wordList,
    'data-encloses': wordList,
    'data-shortest': z.coerce.number().default(0),
    'data-longest': z.coerce.number().default(Infinity),
    'data-tilt': z.coerce.number().default(1),
    'data-overhead': z.coerce.number().optional(),
    'data-lean': z.coerce.number().default(0),
    'data-top': z.coerce.number().optional(),
    'data-hem': z.coerce.number().default(0),
    'data-reach': z.coerce.number().default(1),
    'data-sleeves': z.coerce.number().default(0),
  })
  .transform(given => ({
    fit: given['data-fit'],
    wornOn: given['data-worn-on'],
    needs: given['data-needs'],
    otherFiles: given['data-with'],
    replacedParts: given['data-replaces'],
    notFor: given['data-not-for'],
    suitsThings: given['data-things'] === 'yes',
    spareColour: given['data-spare-colour'],
    layer: given['data-layer'],
    partsInFront: given['data-under'],
    enclosedParts: given['data-encloses'],
    shortest: given['data-shortest'],
    longest: given['data-longest'],
    shareOfTilt: given['data-tilt'],
    overhead: given['data-overhead'],
    mostLean: given['data-lean'],
    top: given['data-top'],
    hem: given['data-hem'],
    reach: given['data-reach'],
    sleeves: given['data-sleeves'],
  }));

// One scene asks about the same file many times, so its attributes are checked once.
const readSettingFacts = memoize((id: string) =>
  settingAttributes.parse(settings.open(id).attributes),
);
const readAccessoryFacts = memoize((file: string) =>
  accessoryAttributes.parse(accessories.open(file).attributes),
);

export function loadSetting(id: string, level?: Level) {
  const { shapes, steps, anchors } = settings.open(id, level);
  const facts = readSettingFacts(id);
  return { ...facts, shapes, steps, anchors };
}

export function loadAccessory(id: string, level?: Level, view: 'front' | 'side' = 'front') {
  const file = view === 'side' && accessories.has(id + SIDE_VIEW) ? id + SIDE_VIEW : id;
  const { shapes, steps, anchors } = accessories.open(file, level);
  const facts = readAccessoryFacts(file);
  const anchorName = ANCHORS.find(name => name in anchors);
  const grip = anchorName && anchors[anchorName];
  if (!grip) throw new Error(`The accessory ${file} has no anchor`);
  return { ...facts, shapes, steps, anchors, anchorName, grip, wornOn: facts.wornOn ?? anchorName };
}

export type Setting = ReturnType<typeof loadSetting>;
export type Accessory = ReturnType<typeof loadAccessory>;

/** What to draw for someone who names only a place. */
export const getUsualSubject = (setting: string) => loadSetting(setting).usualSubject;
