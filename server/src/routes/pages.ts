import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import { isRightToLeft, parseLanguage, type Language } from '../../../common/languages';
import { loadTexts } from '../language/text/texts';
import type { ReadyModels } from '../models/Models';

type Page = { title: string; paragraphs: string[] };

export function pageRoutes(app: FastifyInstance, models: ReadyModels) {
  function servePage(path: string, getPage: (language: Language) => Page) {
    app.get<{ Querystring: { language?: unknown } }>(path, async (request, reply) => {
      const language = parseLanguage(String(request.query.language)) ?? 'en';
      return reply.type('text/html; charset=utf-8').send(renderPage(getPage(language), language));
    });
  }

  servePage('/privacy', language => buildPrivacyPage(language, Boolean(models().languageModel)));
  servePage('/terms', language => loadTexts(language, 'pages').terms);
}

function buildPrivacyPage(language: Language, hasLanguageModel: boolean): Page {
  const { title, sections, languageModel } = loadTexts(language, 'pages').privacy;
  const paragraphs = Object.values(sections);
  return { title, paragraphs: hasLanguageModel ? [...paragraphs, languageModel] : paragraphs };
}

function renderPage({ title, paragraphs }: Page, language: Language) {
  return `<!doctype html>
<html lang="${language}" dir="${isRightToLeft(language) ? 'rtl' : 'ltr'}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(title)} · Linnet</title>
<body style="font: 18px/1.55 system-ui, sans-serif; max-width: 36em; margin: 2em auto; padding: 0 1em">
<h1>${escapeHtml(title)}</h1>
${paragraphs.map(paragraph => `<p>${escapeHtml(paragraph)}</p>`).join('\n')}`;
}
