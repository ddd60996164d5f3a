import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Message } from './Message';
import { DialogPanel } from './overlay/DialogPanel';
import { Overlay } from './overlay/Overlay';

interface ConfirmDialogProps {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Extra content between the message and the buttons. */
  children?: ReactNode;
}

/** Open while mounted. The caller unmounts it in both `onConfirm` and `onCancel`. */
export function ConfirmDialog({
  title,
  body,
  confirmLabel,
  cancelLabel = 'Cancel',
  icon,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  return (
    <Overlay onDismiss={onCancel}>
      <DialogPanel title={title}>
        <Message title={title} body={body} icon={icon} tone={isDestructive ? 'danger' : 'info'} />
        {children}
        <View className="gap-2">
          <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={onConfirm} />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </View>
      </DialogPanel>
    </Overlay>
  );
}
