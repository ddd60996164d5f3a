import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { applyOpacity, colors } from '@/theme/colors';
import { maxFontScales, typeScale } from '@/theme/typography';

import { AppText } from './AppText';
import { Hint } from './Hint';
import { mergeClassNames } from './mergeClassNames';
import { useAnnouncement } from './useAnnouncement';

/** iOS makes the highlight translucent by itself. An opaque one leaves the selected text illegible. */
const SELECTION_COLOR = Platform.OS === 'android' ? applyOpacity(colors.accent, 0.4) : colors.accent;

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  errorMessage?: string;
  icon?: LucideIcon;
  /** Content for the trailing edge, such as a clear button. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  characterLimit,
  errorMessage,
  icon: Icon,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = Array.from(inputProps.value?.trim() ?? '').length;
  useAnnouncement(errorMessage);

  return (
    <View className={mergeClassNames('gap-2', className)}>
      {!isLabelHidden && (
        <AppText variant="captionStrong" className="text-secondary" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        className={mergeClassNames(
          'flex-row items-center gap-2 rounded-control border border-border bg-background px-3.5',
          isFocused && 'border-accent',
          errorMessage !== undefined && 'border-danger',
        )}
      >
        {Icon && <Icon size={18} color={colors.secondary} />}
        <TextInput
          aria-label={label}
          className="min-h-12 min-w-0 flex-1 p-0 font-inter text-foreground"
          // A line height, which the `text-*` classes set, misaligns a single-line input on iOS.
          // The container's border shows the focus, so the input has no outline.
          style={{ fontSize: typeScale.headline.fontSize, outlineStyle: 'solid', outlineWidth: 0 }}
          maxFontSizeMultiplier={maxFontScales.default}
          keyboardAppearance="dark"
          placeholderTextColor={colors.secondary}
          selectionColor={SELECTION_COLOR}
          selectionHandleColor={colors.accent}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {characterLimit !== undefined && (
          <AppText
            variant="caption"
            isTabular
            isCompact
            className={mergeClassNames(characterCount > characterLimit && 'text-danger')}
          >
            {characterCount}/{characterLimit}
          </AppText>
        )}
        {trailing}
      </View>
      {errorMessage !== undefined && <Hint tone="danger" message={errorMessage} />}
    </View>
  );
}
