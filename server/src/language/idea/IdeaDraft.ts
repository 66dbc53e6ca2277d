import { uniq } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import type { ColourName } from '../../sketchbook/format/palette';
import {
  ACTIONS,
  MOODS,
  SIZES,
  type Figure,
  type Idea,
  type ItemUse,
} from '../../sketchbook/scene/idea';
import { PART_GROUPS } from '../../sketchbook/scene/parts';
import type { Relation } from '../../sketchbook/scene/relations/relationTable';
import { getId, is, listIds, type IdeaMention } from './mentions';
import { nameEntry, nameRelation, nameSubject } from './names';

/** An idea while it is put together. Whatever an idea has no room for is named in `missing`. */
export class IdeaDraft {
  readonly missing: string[] = [];
  private setting?: string;
  private readonly hosts = new Map<Figure, Figure>();

  constructor(private readonly language: Language) {}

  setSetting(id: string) {
    this.setting ??= id;
    if (this.setting !== id) this.missing.push(nameEntry('settings', id, this.language));
  }

  addAccessory(figure: Figure, id: string) {
    figure.accessories = uniq([...figure.accessories, id]).sort();
  }

  giveItem(figure: Figure, subject: string, use: ItemUse) {
    if (figure.item) this.missing.push(nameSubject(subject, this.language));
    else figure.item = { subject, use };
  }

  addColours(figure: Figure, names: ColourName[], detail?: string) {
    if (names.length === 0) return;
    figure.colours = [...(figure.colours ?? []), ...uniq(names).map(name => ({ name, detail }))];
  }

  setSize(figure: Figure, word: IdeaMention) {
    const size = SIZES.find(id => id === getId(word, 'size'));
    // A "little baby elephant" is a baby, in either order.
    if (size && figure.size !== 'baby') figure.size = size;
  }

  setMoodAndAction(figure: Figure, word: IdeaMention) {
    const mood = MOODS.find(id => id === getId(word, 'mood'));
    if (mood) {
      figure.mood ??= mood;
      if (figure.mood !== mood) this.missing.push(nameEntry('moods', mood, this.language));
    }
    const action = ACTIONS.find(id => id === getId(word, 'action'));
    if (action) {
      figure.action ??= action;
      if (figure.action !== action) this.missing.push(nameEntry('actions', action, this.language));
    }
  }

  /** An item has no mood or action of its own. An undrawn detail is named in the note already. */
  leaveOutMoodAndAction(word: IdeaMention) {
    if (is('undrawnDetail')(word)) return;
    this.missing.push(
      ...listIds(word, 'mood').map(mood => nameEntry('moods', mood, this.language)),
      ...listIds(word, 'action').map(action => nameEntry('actions', action, this.language)),
    );
  }

  /** It is the dragon that flies in "a girl flying on a dragon". */
  passFlyingToHosts() {
    for (const [guest, host] of this.hosts) {
      if (guest.action !== 'fly' || guest.relation === 'above' || guest.relation === 'under')
        continue;
      delete guest.action;
      host.action ??= 'fly';
    }
  }

  /** A scene has two storeys: a bird may be in a nest, but not the nest in a tree as well. */
  place(guest: Figure, relation: Relation, host: Figure, hostPart?: string) {
    if (guest === host) return;
    if (this.isPlaced(guest) || this.hosts.has(host)) {
      this.missing.push(nameRelation(guest, relation, host, this.language));
      return;
    }
    guest.relation = relation;
    if (hostPart && PART_GROUPS.head.includes(hostPart)) guest.isOnHead = true;
    this.hosts.set(guest, host);
  }

  /** Puts a figure that has no place of its own where another one is. */
  placeWith(companion: Figure, guest: Figure) {
    const host = this.hosts.get(guest);
    if (host && guest.relation && !this.isPlaced(companion))
      this.place(companion, guest.relation, host);
  }

  private isPlaced(figure: Figure) {
    return this.hosts.has(figure) || [...this.hosts.values()].includes(figure);
  }

  /** Keeps the figures in their order, but puts each host straight after its guests. */
  toIdea(figures: Figure[], impliedSetting?: string): Idea {
    const ordered = figures.flatMap(figure => {
      const host = this.hosts.get(figure) ?? figure;
      return [...figures.filter(guest => this.hosts.get(guest) === host), host];
    });
    return { figures: uniq(ordered), setting: this.setting ?? impliedSetting };
  }
}
