import { useRef } from 'react';
import type { FieldValues, UseFormHandleSubmit } from 'react-hook-form';
import { Keyboard } from 'react-native';

/** Returns a press handler that validates a form, and calls `onValid` at most once in the form's lifetime. */
export function useFormSubmit<Input extends FieldValues, Output>(
  handleSubmit: UseFormHandleSubmit<Input, Output>,
  onValid: (values: Output) => void,
): () => void {
  // Validation is asynchronous, so both presses of a double tap can reach the callback.
  const hasSubmitted = useRef(false);

  return () => {
    void handleSubmit((values) => {
      if (hasSubmitted.current) return;
      hasSubmitted.current = true;
      Keyboard.dismiss();
      onValid(values);
    })();
  };
}
