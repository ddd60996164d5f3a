import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { useFormSubmit } from '@/components/useFormSubmit';
import { MAX_PROJECT_NAME_LENGTH } from '@/domain/limits';
import { projectNameSchema } from '@/domain/projects';

const formSchema = z.object({ name: projectNameSchema });

interface ProjectNameSheetProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  /** Called at most once, with a valid name. */
  onSubmit: (name: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ProjectNameSheet({
  initialName = '',
  onSubmit,
  children,
  ...sheetProps
}: ProjectNameSheetProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: initialName },
  });
  const submitForm = useFormSubmit(handleSubmit, ({ name }) => onSubmit(name));

  return (
    <FormSheet {...sheetProps} isDirty={formState.isDirty} onSubmit={submitForm}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Product or campaign"
        characterLimit={MAX_PROJECT_NAME_LENGTH}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      {children}
    </FormSheet>
  );
}
