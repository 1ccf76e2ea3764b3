import { z } from 'zod';
import { Failure } from '../../contract/errors';
import { MINUTE, SECOND } from '../../contract/time';
import type { Context } from '../context';
import type { ModelRequest } from '../gateways/model';

const GENERATION_LIMIT = 5 * MINUTE;

/** The model's whole answer. It throws on an error, a stall or an empty answer. */
export async function complete(
  ctx: Context,
  request: ModelRequest,
  onText?: (text: string) => void,
): Promise<string> {
  const { model } = ctx.gateways;
  if (!model) throw new Failure('ai_unavailable');
  const call = new AbortController();
  const stall = setTimeout(
    () => call.abort(new Error('The model stalled')),
    ctx.settings.MODEL_STALL_SECONDS * SECOND,
  );
  const overrun = setTimeout(
    () => call.abort(new Error('The model took too long')),
    GENERATION_LIMIT,
  );
  let answer = '';
  try {
    for await (const piece of model.generate(request, call.signal)) {
      stall.refresh();
      const storable = piece.replaceAll('\0', '');
      answer += storable;
      onText?.(storable);
    }
  } finally {
    clearTimeout(stall);
    clearTimeout(overrun);
    call.abort();
  }
  if (!answer.trim()) throw new Error('The model gave an empty answer');
  return answer;
}

/** Gives nothing when the output isn't valid, which a cut at the token limit can cause. */
export async function completeAs<Schema extends z.ZodType>(
  ctx: Context,
  name: string,
  schema: Schema,
  request: ModelRequest,
): Promise<z.output<Schema> | undefined> {
  const json = await complete(ctx, {
    ...request,
    format: { name, schema: z.toJSONSchema(schema) },
  });
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
