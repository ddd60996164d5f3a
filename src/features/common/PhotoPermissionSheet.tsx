import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Message } from '@/components/Message';
import { Sheet } from '@/components/Sheet';
import { useToast } from '@/components/Toast';
import { useServices } from '@/services/ServicesContext';

const TITLE = 'Photo access is off';

interface PhotoPermissionSheetProps {
  /** Adds a button that opens the picker, which works without the permission. */
  onChooseVideos?: () => void;
  /** Also called before either button acts. */
  onClose: () => void;
}

export function PhotoPermissionSheet({ onChooseVideos, onClose }: PhotoPermissionSheetProps): ReactElement {
  const { openSystemSettings, logError } = useServices();
  const showToast = useToast();

  function openSettings(): void {
    onClose();
    openSystemSettings().catch((error: unknown) => {
      logError('Opening the system settings failed', error);
      showToast('Open your phone’s Settings and find Takemix there.', 'warning');
    });
  }

  function chooseVideos(): void {
    onClose();
    onChooseVideos?.();
  }

  const footer = (
    <>
      <Button label="Open Settings" onPress={openSettings} />
      {onChooseVideos && <Button label="Choose videos anyway" variant="secondary" onPress={chooseVideos} />}
    </>
  );
  return (
    <Sheet title={TITLE} header={null} footer={footer} onClose={onClose}>
      <Message
        icon={Images}
        title={TITLE}
        body="Takemix uses your photo library to add takes and save finished videos. Nothing leaves your phone."
      />
    </Sheet>
  );
}
