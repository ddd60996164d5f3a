import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Message, type MessageProps } from './Message';

interface MessageViewProps extends MessageProps {
  /** The actions, stacked below the message. */
  children?: ReactNode;
}

/** An empty or error state that fills its parent, and scrolls when it does not fit. */
export function MessageView({ children, ...messageProps }: MessageViewProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center gap-6 px-gutter py-4"
    >
      <Message {...messageProps} />
      {children !== undefined && <View className="min-w-56 max-w-full gap-2 self-center">{children}</View>}
    </ScrollView>
  );
}
