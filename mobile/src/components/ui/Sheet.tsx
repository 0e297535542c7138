import type { ReactElement } from 'react';
import { Overlays } from './Overlays';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

export function Sheet({ visible = true, ...frame }: SheetFrameProps & { visible?: boolean }): ReactElement | null {
  return visible ? <SheetFrame {...frame} above={<Overlays />} /> : null;
}
