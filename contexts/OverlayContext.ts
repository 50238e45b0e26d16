import type { ReactNode } from 'react';

import { createRequiredContext } from './createRequiredContext';

/** Shows a sheet above the current screen. Resolves to the value passed to `close`, or undefined if dismissed. */
export type ShowOverlay = <Result = void>(
  render: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

export const [OverlayContext, useOverlay] = createRequiredContext<ShowOverlay>('OverlayContext');

/** Provided to a sheet by whatever presents it: an overlay host or a navigator route. */
export interface SheetControl {
  /** False while the sheet slides out. */
  isOpen: boolean;
  /** False while another screen covers the sheet. */
  isFocused: boolean;
  close: () => void;
}

export const [SheetContext, useSheetControl] = createRequiredContext<SheetControl>('SheetContext');
