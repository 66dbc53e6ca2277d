import { loadSubject } from '../../sketchbook/library/subjects';
import { getSubjectId, type IdeaMention } from './vocabulary';

/** Subjects whose name is also the everyday word for other subjects. */
const KINDS_OF: Record<string, string[] | undefined> = {
  bear: ['panda', 'polarBear', 'koala', 'teddyBear'],
  bird: [
    'duck',
    'hen',
    'rooster',
    'eagle',
    'flamingo',
    'owl',
    'parrot',
    'peacock',
    'penguin',
    'swan',
    'toucan',
  ],
  car: ['racingCar', 'policeCar', 'monsterTruck', 'ambulance'],
  cat: ['lion', 'tiger', 'cheetah'],
  dinosaur: ['tyrannosaurus', 'triceratops', 'stegosaurus', 'pterodactyl'],
  fish: ['shark', 'whale', 'dolphin', 'seahorse', 'starfish', 'jellyfish'],
  flower: ['rose', 'tulip', 'sunflower'],
  football: ['basketball'],
  fruitBowl: ['apple', 'banana', 'lemon', 'pear', 'pineapple', 'strawberry', 'watermelon'],
  horse: ['unicorn', 'zebra', 'donkey'],
  ladybird: ['ant', 'bee', 'butterfly', 'caterpillar', 'dragonfly', 'spider'],
  monster: ['alien', 'dragon', 'ghost', 'vampire'],
  planet: ['earth'],
  sailingBoat: ['ship', 'pirateShip', 'submarine'],
  tree: ['palmTree', 'pineTree', 'christmasTree'],
  truck: ['dumpTruck', 'fireTruck', 'rubbishTruck', 'monsterTruck', 'crane', 'digger', 'bulldozer'],
  whale: ['orca', 'narwhal'],
};

export const isKindOf = (general: IdeaMention, particular: IdeaMention) =>
  isOneOf(KINDS_OF[getSubjectId(general) ?? ''] ?? [])(particular);

export const isOneOf = (subjects: string[]) => (mention: IdeaMention) =>
  subjects.includes(getSubjectId(mention) ?? '');

/** A girl can wear and hold things. A house cannot. */
export function isCharacter(subject: string) {
  const { hand, hat } = loadSubject(subject).anchors;
  return Boolean(hand ?? hat);
}
