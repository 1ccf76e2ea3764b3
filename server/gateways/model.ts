import { EventSourceParserStream } from 'eventsource-parser/stream';
import { z } from 'zod';
import { refusal } from './http';

export interface ChatTurn {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ModelRequest {
  messages: ChatTurn[];
  maxTokens: number;
  temperature: number;
  /** Holds the output to a JSON Schema. */
  format?: { name: string; schema: object };
}

export interface LanguageModel {
  /** Yields text as it comes, and throws unless the model says that it has finished. */
  generate(request: ModelRequest, signal: AbortSignal): AsyncIterable<string>;
}

const chunk = z.object({
  choices: z.array(
    z.object({
      delta: z.object({ content: z.string().nullish() }).optional(),
      finish_reason: z.string().nullish(),
    }),
  ),
});

// Some servers give up with a finish reason rather than an error.
const abandoned = new Set(['abort', 'error', 'content_filter']);

/** Any server with the chat-completions protocol, such as llama.cpp's. */
export function chatCompletions(
  url: string,
  { key, name }: { key?: string; name?: string },
): LanguageModel {
  const endpoint = `${url.replace(/(\/v1)?\/*$/, '')}/v1/chat/completions`;
  return {
    async *generate({ messages, maxTokens, temperature, format }, signal) {
      const reply = await fetch(endpoint, {
        method: 'POST',
        signal,
        // A redirect would carry a child's question to another host.
        redirect: 'manual',
        headers: {
          'content-type': 'application/json',
          ...(key && { authorization: `Bearer ${key}` }),
        },
        body: JSON.stringify({
          model: name,
          messages,
          temperature,
          stream: true,
          max_tokens: maxTokens,
          response_format: format && { type: 'json_schema', json_schema: format },
          chat_template_kwargs: { enable_thinking: false },
        }),
      });
      if (!reply.ok || !reply.body) throw refusal('The model server', reply.status);

      let finished = false;
      for await (const { data } of reply.body
        .pipeThrough(new TextDecoderStream())
        .pipeThrough(new EventSourceParserStream())) {
        if (data === '[DONE]') break;
        // An error in mid-stream comes as an event with no choices.
        const choices = chunk.safeParse(JSON.parse(data)).data?.choices;
        const choice = choices?.[0];
        if (!choices || abandoned.has(choice?.finish_reason ?? ''))
          throw new Error('The model server failed in mid-answer');
        finished ||= !!choice?.finish_reason;
        if (choice?.delta?.content) yield choice.delta.content;
      }
      if (!finished) throw new Error('The model server stopped before the end');
    },
  };
}
