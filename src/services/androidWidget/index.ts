import type { Redraw, RegisterWidget } from './types';

// Only Android draws its widget from TypeScript: see index.android.ts.

export const redraw: Redraw = () => Promise.resolve();

export const registerWidget: RegisterWidget = () => undefined;
