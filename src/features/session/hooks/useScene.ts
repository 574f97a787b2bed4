import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Scene } from '../lib/coach';
import type { LiveSession } from '../liveSession';

/** Renders again only when the selected part changes in content, and so never for a mere frame. */
export function useScene<Part>(session: LiveSession, select: (scene: Scene) => Part): Part {
  return useStore(session.scene, useShallow(select));
}
