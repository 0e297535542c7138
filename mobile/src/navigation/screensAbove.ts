interface Place {
  name: string;
  params?: object;
}

const isParam = (segment: string): boolean => segment.startsWith(':');

/** The screens of a stack whose URLs lead to the target's, outermost first and without the stack's first screen. */
export function screensAbove(screens: Record<string, { path: string }>, target: Place): Place[] {
  const trail = screens[target.name]?.path.split('/') ?? [];
  const valueAt = (index: number): unknown => (target.params as Record<string, unknown>)[trail[index]!.slice(1)];
  const leadsThere = (segments: string[]): boolean =>
    segments.length < trail.length &&
    segments.every((segment, index) => (isParam(segment) ? isParam(trail[index]!) : segment === trail[index]));

  return Object.entries(screens)
    .slice(1)
    .map(([name, { path }]) => ({ name, segments: path.split('/') }))
    .filter(({ segments }) => leadsThere(segments))
    .sort((a, b) => a.segments.length - b.segments.length)
    .map(({ name, segments }) => ({
      name,
      params: Object.fromEntries(
        segments.flatMap((segment, index) => (isParam(segment) ? [[segment.slice(1), valueAt(index)]] : [])),
      ),
    }));
}
