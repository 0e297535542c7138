/** The shapes that responses are built from. */
import { z } from 'zod';

export const decimal = z.string().describe('An exact decimal, such as 6000.00');
export const day = z.string().meta({ format: 'date' });
export const instant = z.string().meta({ format: 'date-time' });

export const done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function listOf<T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
