import { useServices } from '@/services/ServicesContext';
import { getRuntime } from '@/workflows/getRuntime';
import type { Runtime } from '@/workflows/runtime';

export function useRuntime(): Runtime {
  return getRuntime(useServices());
}
