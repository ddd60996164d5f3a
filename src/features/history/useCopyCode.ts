import { setStringAsync } from 'expo-clipboard';

import { useToast } from '@/components/Toast';

export function useCopyCode(): (code: string) => void {
  const showToast = useToast();
  return (code) => {
    setStringAsync(code).then(
      () => showToast('Code copied'),
      () => showToast('Couldn’t copy the code. Try again.', 'danger'),
    );
  };
}
