import { groupBy } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { pictureQuery, subjectsQuery, type SubjectsReply } from '../../../common/api';
import type { Level } from '../../../common/levels';
import { Failure } from '../Failure';
import { toChoice } from '../language/idea/favourites';
import { loadTexts, lookUp } from '../language/text/texts';
import { loadSubject, subjects } from '../sketchbook/library/subjects';
import { renderThumbnail } from '../sketchbook/library/thumbnail';

const PICTURE_PIXELS = 256;
const CACHE_BYTES = 16_000_000;
const FRESH_SECONDS = 7 * 24 * 60 * 60;
/** Scrolling the shelves asks for hundreds of pictures, so they are counted apart from other requests. */
const PICTURE_RATE_LIMIT = { max: 3000, timeWindow: '1 minute' };

export function subjectRoutes(app: FastifyInstance) {
  const pictures = new LRUCache<string, Buffer, { id: string; level: Level }>({
    maxSize: CACHE_BYTES,
    sizeCalculation: png => png.length,
    fetchMethod: (_key, _stale, { context: { id, level } }) =>
      renderThumbnail(loadSubject(id, level), level, PICTURE_PIXELS),
  });

  app.get('/subjects', (request): SubjectsReply => {
    const { language } = subjectsQuery.parse(request.query);
    const themes = Object.entries(groupBy(subjects.ids, subjects.getGroup)).map(([theme, ids]) => ({
      id: theme,
      title: lookUp(loadTexts(language, 'guide').themes, theme),
      subjects: ids.map(id => toChoice(id, language)),
    }));
    return { themes };
  });

  app.get<{ Params: { id: string } }>(
    '/subjects/:id.png',
    { config: { rateLimit: PICTURE_RATE_LIMIT } },
    async (request, reply) => {
      const { id } = request.params;
      const { level } = pictureQuery.parse(request.query);
      if (!subjects.ids.includes(id)) throw new Failure('not_found');
      const png = await pictures.forceFetch(`${id} ${level}`, { context: { id, level } });
      return reply
        .type('image/png')
        .header('cache-control', `public, max-age=${FRESH_SECONDS}`)
        .send(png);
    },
  );
}
