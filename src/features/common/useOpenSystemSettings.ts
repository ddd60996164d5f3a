import { useToast } from '@/components/Toast';
import { useServices } from '@/services/ServicesContext';

/** Returns a function that opens this app's page in the system settings, and reports a failure in a toast. */
export function useOpenSystemSettings(): () => void {
  const { openSystemSettings, logError } = useServices();
  const showToast = useToast();
  return () => {
    openSystemSettings().catch((error: unknown) => {
      logError('Opening the system settings failed', error);
      showToast('Open your phone’s Settings and find Takemix there.', 'warning');
    });
  };
}
