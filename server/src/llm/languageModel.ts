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
};

/** Gives nothing when the model fails, is too slow, or answers out of shape. */
export type LanguageModel = <Answer>(question: Question<Answer>) => Promise<Answer | undefined>;

const MOST_TOKENS = 3000;

/** A client for any server with OpenAI-style chat completions. Absent unless `LLM_URL` is set. */
export function connectLanguageModel(config: Config): LanguageModel | undefined {
  if (!config.LLM_URL) return undefined;
  const client = new OpenAI({
    baseURL: config.LLM_URL,
    apiKey: config.LLM_API_KEY,
    maxRetries: 0,
    logLevel: 'off',
  });

  return async ({ instructions, facts, jpegBase64, answer, deadline }) => {
    const content: OpenAI.ChatCompletionContentPart[] = [
      { type: 'text', text: JSON.stringify(facts) },
    ];
    if (jpegBase64) {
      content.push({
        type: 'image_url',
        image_url: { url: `data:image/jpeg;base64,${jpegBase64}` },
      });
    }
    try {
      const { choices } = await client.chat.completions.create(
        {
          model: config.LLM_MODEL,
          max_tokens: MOST_TOKENS,
          messages: [
            { role: 'system', content: instructions },
            { role: 'user', content },
          ],
          response_format: {
            type: 'json_schema',
            json_schema: { name: 'answer', strict: true, schema: z.toJSONSchema(answer) },
          },
        },
        { signal: deadline },
      );
      return answer.parse(JSON.parse(choices[0].message.content ?? ''));
    } catch (error) {
      // Only the kind of error: its message can quote the user's words.
      console.warn(`The language model gave no usable answer: ${error?.constructor.name}`);
      return undefined;
    }
  };
}
