import { uniq } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import type { ColourName } from '../../sketchbook/format/palette';
import { SIZES, type Figure, type Idea, type Item } from '../../sketchbook/scene/idea';
import type { Relation } from '../../sketchbook/scene/relations/relationTable';
import { Hosts } from './Hosts';
import { getAction, getId, getMood, is, listIds, type IdeaMention } from './mentions';
import { nameEntry, nameRelation, nameSubject } from './names';

/** An idea while it is put together. Whatever an idea has no room for is named in `missing`. */
export class IdeaDraft {
  readonly missing: string[] = [];
  readonly hosts = new Hosts();
  private setting?: string;

  constructor(private readonly language: Language) {}

  setSetting(id: string) {
    this.setting ??= id;
    if (this.setting !== id) this.missing.push(nameEntry('settings', id, this.language));
  }

  addAccessory(figure: Figure, id: string) {
    figure.accessories = uniq([...figure.accessories, id]).sort();
  }

  giveItem(figure: Figure, { subject, use, count = 1 }: Item) {
    if (figure.item) this.missing.push(nameSubject(subject, this.language));
    else figure.item = count > 1 ? { subject, use, count } : { subject, use };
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

  /** The later of two wins, because the verb of "a muddy pig dancing" says the most. */
  setMoodAndAction(figure: Figure, word: IdeaMention) {
    const mood = getMood(word) ?? figure.mood;
    if (figure.mood && figure.mood !== mood)
      this.missing.push(nameEntry('moods', figure.mood, this.language));
    if (mood) figure.mood = mood;

    const action = getAction(word) ?? figure.action;
    if (figure.action && figure.action !== action)
      this.missing.push(nameEntry('actions', figure.action, this.language));
    if (action) figure.action = action;
  }

  /** An item has no mood or action of its own. An undrawn detail is named in the note already. */
  leaveOutMoodAndAction(word: IdeaMention) {
    if (is('undrawnDetail')(word)) return;
    this.missing.push(
      ...listIds(word, 'mood').map(mood => nameEntry('moods', mood, this.language)),
      ...listIds(word, 'action').map(action => nameEntry('actions', action, this.language)),
    );
  }

  place(guest: Figure, relation: Relation, host: Figure, hostPart?: string) {
    const isPlaced = this.hosts.place(guest, relation, host, hostPart);
    if (!isPlaced) this.missing.push(nameRelation(guest, relation, host, this.language));
  }

  toIdea(figures: Figure[], impliedSetting?: string): Idea {
    return { figures: this.hosts.order(figures), setting: this.setting ?? impliedSetting };
  }
}
