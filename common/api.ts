import * as z from 'zod';
import { guideSchema } from './guide';
import { LANGUAGES, parseLanguage } from './languages';
import { LEVELS } from './levels';

export const LIMITS = {
  /** Characters in an idea or a question. */
  userText: 500,
  /** Characters in anything that the coach says. */
  coachText: 800,
  bodyBytes: 9_000_000,
  questionBytes: 1_000_000,
  audioBytes: 6_000_000,
  audioSeconds: 29,
  imageBytes: 6_000_000,
  imagePixels: 25_000_000,
  /** The long edge, in pixels, of a photo as the app sends it. */
  photoEdge: 1024,
  chatTurns: 6,
  requestMs: 20_000,
} as const;

export const VOICE_RATE = { min: 0.5, max: 1.5 } as const;

const level = z.enum(LEVELS);
const language = z.string().transform(parseLanguage).pipe(z.enum(LANGUAGES));
const textUpTo = (limit: number) =>
  z
    .string()
    .trim()
    .min(1)
    .max(limit, { abort: true })
    // One ligature can stand for eighteen letters.
    .refine(text => text.normalize('NFKC').length <= 2 * limit);
const userText = textUpTo(LIMITS.userText);
const coachText = textUpTo(LIMITS.coachText);
const imageBase64 = z
  .string()
  .min(1)
  .max((LIMITS.imageBytes * 4) / 3);

export const guideRequest = z
  .object({
    prompt: userText.optional(),
    imageBase64: imageBase64.optional(),
    level,
    language,
    attempt: z.int().min(0).max(10_000).default(0),
  })
  .refine(
    body => (body.prompt === undefined) !== (body.imageBase64 === undefined),
    'Send either prompt or imageBase64',
  );
/** A subject of the sketchbook. Its title is fit to send back as a prompt, and its id names its picture. */
const subjectChoice = z.object({ id: z.string(), title: userText });

export const guideReply = guideSchema.extend({
  note: coachText.optional(),
  /** Set when the idea is one of the app's lessons. */
  lessonId: z.string().optional(),
  /** For a child's photo, the sketchbook's own drawing of the same thing. */
  alternative: subjectChoice.optional(),
});

export const subjectsQuery = z.object({ language: language.default('en') });
export const subjectsReply = z.object({
  themes: z.array(
    z.object({ id: z.string(), title: z.string(), subjects: z.array(subjectChoice) }),
  ),
});
export const pictureQuery = z.object({ level: level.default('kid') });

export const transcribeQuery = z.object({ language: language.default('en') });
export const transcribeReply = z.object({ text: z.string() });

export const coachRequest = z.object({
  sessionId: z.string().min(1).max(100),
  text: userText,
  level,
  language,
  guide: guideSchema.optional(),
  step: z.int().min(0).optional(),
  /** The cue of that step which is being drawn. */
  cue: z.int().min(0).optional(),
  turns: z
    .array(z.object({ role: z.enum(['user', 'coach']), text: coachText }))
    .max(LIMITS.chatTurns)
    .default([]),
});
/** Only an `answer` costs minutes. */
const replyKind = z.enum(['answer', 'unsure', 'caring', 'refusal']);

export const coachReply = z.object({
  reply: coachText,
  kind: replyKind,
  /** The app asks before it carries out `restart` or `easier`. */
  action: z
    .enum(['next', 'back', 'repeat', 'pause', 'resume', 'slower', 'faster', 'restart', 'easier'])
    .optional(),
  /** The keys of the parts that the reply speaks of. */
  parts: z.array(z.string()).optional(),
});

export const speakRequest = z.object({
  text: coachText,
  language,
  rate: z.number().min(VOICE_RATE.min).max(VOICE_RATE.max),
});

const share = z.number().min(0).max(1);

export const reviewRequest = z.object({
  imageBase64,
  level: level.default('kid'),
  language: language.default('en'),
  guide: guideSchema.optional(),
  /** The outline that the user lined the paper up with, in shares of the photo's width and height. */
  outline: z.object({ x: share, y: share, width: share, height: share }).optional(),
  /** What was said of the last drawing, so that this one gets other words. */
  lastFeedback: coachText.optional(),
});
export const reviewReply = z.object({
  feedback: coachText,
  scanBase64: z.base64().optional(),
  /** When the drawing matches its guide, the SVG matrix that lays the guide's canvas on the scan's pixels. */
  guideTransform: z.array(z.number()).length(6).optional(),
});

export const FAILURE_STATUS = {
  malformed: 400,
  not_found: 404,
  too_large: 413,
  unknown_idea: 422,
  unsafe: 422,
  no_subject: 422,
  too_many_requests: 429,
  internal: 500,
  invalid_model_output: 502,
  not_ready: 503,
  busy: 503,
} as const;
export type FailureCode = keyof typeof FAILURE_STATUS;

export const failureReply = z.object({
  error: z.string(),
  /** Fit to show and to speak, in the request's language. */
  message: coachText,
  /** Ideas that the sketchbook can draw, each fit to send back as a prompt. */
  suggestions: z.array(userText).optional(),
  /** The id of each suggestion's picture. */
  suggestionIds: z.array(z.string()).optional(),
  /** Set when the message replies to what was said, as `/coach` would. */
  kind: replyKind.optional(),
  /** For developers: the fields that were refused. */
  details: z.array(z.string()).optional(),
});

export type GuideRequest = z.infer<typeof guideRequest>;
export type PhotoRequest = GuideRequest & { imageBase64: string };
export type GuideReply = z.infer<typeof guideReply>;
export type SubjectChoice = z.infer<typeof subjectChoice>;
export type SubjectsReply = z.infer<typeof subjectsReply>;
export type ReplyKind = z.infer<typeof replyKind>;
export type CoachRequest = z.infer<typeof coachRequest>;
export type CoachReply = z.infer<typeof coachReply>;
export type SpeakRequest = z.infer<typeof speakRequest>;
export type ReviewRequest = z.infer<typeof reviewRequest>;
export type ReviewReply = z.infer<typeof reviewReply>;
export type FailureReply = z.infer<typeof failureReply>;
