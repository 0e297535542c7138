import { z } from 'zod';
import type { Route } from '@shared/contracts/route';
import type { Role } from '@shared/roles';
import type { ApiClient, Reply } from '../../testing/api-client';
import type { Firm } from '../../testing/firm';
import type { Records } from './records';
import { type Sample, SAMPLES } from './samples';

export const nameOf = ({ method, path }: Route): string => `${method} ${path}`;

function idPaths(schema: any, path: string): string[] {
  if (schema.format === 'uuid') return [path];
  const alike = [...(schema.anyOf ?? schema.oneOf ?? schema.allOf ?? []), ...(schema.items ? [schema.items] : [])];
  return [
    ...alike.flatMap((part) => idPaths(part, path)),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, field]) => idPaths(field, `${path}.${name}`)),
  ];
}

/** Every place where the contract takes an id, such as `body.sessionId`. */
export const idFieldsOf = (route: Route): string[] =>
  (['params', 'query', 'body'] as const).flatMap((part) =>
    route[part] ? idPaths(z.toJSONSchema(route[part], { io: 'input', unrepresentable: 'any' }), part) : [],
  );

export const fills = (sample: Sample, path: string): boolean =>
  path.split('.').reduce((value: any, name) => (Array.isArray(value) ? value[0] : value)?.[name], sample) !== undefined;

/** The route's sample, naming the client and a holder in the query wherever the contract allows. */
export async function sampleOf(route: Route, my: Records, role: Role, firm: Firm): Promise<Sample> {
  const sample = (await SAMPLES[nameOf(route)]?.(my, role, firm)) ?? {};
  const query = { ...sample.query };
  for (const kind of ['client', 'holder'] as const) {
    if (idFieldsOf(route).includes(`query.${kind}Id`)) query[`${kind}Id`] = await my(kind);
  }
  return { ...sample, query };
}

export function send(caller: ApiClient, route: Route, { params, query, body, file }: Sample = {}): Promise<Reply> {
  const path = route.path.replace(/:(\w+)/g, (_, name) => params?.[name] ?? crypto.randomUUID());
  const address = `${path}?${new URLSearchParams(query)}`;
  return file ? caller.upload(address, file, body as never) : caller.send(route.method, address, body);
}
