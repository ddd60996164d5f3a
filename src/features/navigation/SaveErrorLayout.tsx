import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/Notice';
import { useToast } from '@/components/Toast';
import { useAppState } from '@/features/runtime/useAppState';
import { useRuntime } from '@/features/runtime/useRuntime';

/** Shows a notice above `children` for as long as the projects cannot be persisted. */
export function SaveErrorLayout({ children }: { children: ReactNode }): ReactElement {
  const { projectWriter } = useRuntime();
  const hasSaveError = useAppState((state) => state.hasSaveError);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const showToast = useToast();

  async function retrySave(): Promise<void> {
    if (await projectWriter.saveChanges()) showToast('Your changes are saved.');
    else showToast('Still can’t save. Free up more space.', 'danger');
  }

  return (
    <>
      {hasSaveError && (
        <View className="bg-background px-3 pb-1" style={{ paddingTop: insets.top }}>
          <Notice
            tone="danger"
            title="Your changes aren’t saved"
            message="Free up space before closing Takemix."
            action={{ label: 'Save now', onPress: () => void retrySave() }}
            isAnnounced={isFocused}
            className="mt-1"
          />
        </View>
      )}
      <SafeAreaInsetsContext value={hasSaveError ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}
