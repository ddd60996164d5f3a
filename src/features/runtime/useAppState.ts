import { useStore } from 'zustand';

import type { Project } from '@/domain/model';
import type { AppState } from '@/store/appStore';

import { useRuntime } from './useRuntime';

/** `selector` runs on every progress event, so it must be cheap and return a primitive or a stored reference. */
export function useAppState<T>(selector: (state: AppState) => T): T {
  return useStore(useRuntime().store, selector);
}

export function useProject(projectId: string): Project | undefined {
  return useAppState((state) => state.projectsById.get(projectId));
}
