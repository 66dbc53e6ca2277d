import OpenAI from 'openai';
import * as z from 'zod';
import type { Config } from '../config';

type Question<Answer> = {
  instructions: string;
  /** Sent as JSON in a message of its own, so that users' words are never part of the instructions. */
  facts: object;
  jpegBase64?: string;
  answer: z.ZodType<Answer>;
  deadline: AbortSignal;
  /** Thrown when the model declines to answer, or does not find the request `safeForChildren`. */
  refusal?: Error;
};

/** Gives nothing when the model fails, is too slow, or answers out of shape. */
export type LanguageModel = <Answer>(question: Question<Answer>) => Promise<Answer | undefined>;

const MOST_TOKENS = 3000;
/** Read from the raw reply, so that the verdict holds even when the rest is missing or cut short. */
const NOT_SAFE = /"safeForChildren"\s*:(?!\s*true)/;

/** A client for any server with OpenAI-style chat completions. Absent unless `LLM_URL` is set. */
export function connectLanguageModel(config: Config): LanguageModel | undefined {
  if (!config.LLM_URL) return undefined;
  const client = new OpenAI({
    baseURL: config.LLM_URL,
    apiKey: config.LLM_API_KEY,
    maxRetries: 0,
    logLevel: 'off',
  });

  return async question => {
    try {
      const { choices } = await client.chat.completions.create(
        buildRequest(question, config.LLM_MODEL),
        { signal: question.deadline },
      );
      const [choice] = choices;
      if (!isRefusal(choice))
        return question.answer.parse(JSON.parse(choice.message.content ?? ''));
    } catch (error) {
      if (!isBlockedByFilter(error)) {
        // Only the kind of error: its message can quote the user's words.
        console.warn(`The language model gave no usable answer: ${error?.constructor.name}`);
        return undefined;
      }
    }
    if (question.refusal) throw question.refusal;
    return undefined;
  };
}

function buildRequest(
  { instructions, facts, jpegBase64, answer }: Question<unknown>,
  model: string,
): OpenAI.ChatCompletionCreateParamsNonStreaming {
  const content: OpenAI.ChatCompletionContentPart[] = [
    { type: 'text', text: JSON.stringify(facts) },
  ];
  if (jpegBase64) {
    content.push({ type: 'image_url', image_url: { url: `data:image/jpeg;base64,${jpegBase64}` } });
  }
  return {
    model,
    max_tokens: MOST_TOKENS,
    messages: [
      { role: 'system', content: instructions },
      { role: 'user', content },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'answer', strict: true, schema: z.toJSONSchema(answer) },
    },
  };
}

function isRefusal({ message, finish_reason }: OpenAI.ChatCompletion.Choice) {
  if (message.refusal || finish_reason === 'content_filter') return true;
  if (!message.content) return false;
  const declinesInProse = !message.content.includes('{');
  return declinesInProse || NOT_SAFE.test(message.content);
}

const isBlockedByFilter = (error: unknown) =>
  error instanceof OpenAI.APIError && error.code === 'content_filter';
