import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import { isRightToLeft, parseLanguage, type Language } from '../../../common/languages';
import type english from '../../text/en/pages.json';
import { loadTexts } from '../language/text/texts';

type Pages = typeof english;

export function pageRoutes(app: FastifyInstance) {
  for (const name of ['privacy', 'terms'] as const) {
    app.get<{ Querystring: { language?: unknown } }>(`/${name}`, async (request, reply) => {
      const language = parseLanguage(String(request.query.language)) ?? 'en';
      return reply.type('text/html; charset=utf-8').send(renderPage(name, language));
    });
  }
}

function renderPage(name: keyof Pages, language: Language) {
  const { title, paragraphs } = loadTexts(language, 'pages')[name];
  return `<!doctype html>
<html lang="${language}" dir="${isRightToLeft(language) ? 'rtl' : 'ltr'}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(title)} · Linnet</title>
<body style="font: 18px/1.55 system-ui, sans-serif; max-width: 36em; margin: 2em auto; padding: 0 1em">
<h1>${escapeHtml(title)}</h1>
${paragraphs.map(paragraph => `<p>${escapeHtml(paragraph)}</p>`).join('\n')}`;
}
