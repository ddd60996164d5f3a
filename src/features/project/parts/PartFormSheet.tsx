import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { Hint } from '@/components/Hint';
import { useFormSubmit } from '@/components/useFormSubmit';
import { MAX_PART_NAME_LENGTH } from '@/domain/limits';
import type { Part, Project } from '@/domain/model';
import { createPartFieldsSchema, getUnusedColorIndex, partCodeSchema, type PartFields } from '@/domain/parts';
import { PartBadge } from '@/features/common/PartBadge';
import { colors } from '@/theme/colors';

import { describeBatchDiscard } from './describeBatchDiscard';
import { suggestPartCode } from './suggestPartCode';

interface PartFormSheetProps {
  project: Project;
  /** The part to rename. Omit to add one. */
  part?: Part;
  isCodeFixed?: boolean;
  onSubmit: (fields: PartFields) => void;
  onClose: () => void;
}

export function PartFormSheet({
  project,
  part,
  isCodeFixed = false,
  onSubmit,
  onClose,
}: PartFormSheetProps): ReactElement {
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createPartFieldsSchema(project, part?.id)),
    defaultValues: { name: part?.name ?? '', code: part?.code ?? '' },
  });
  const { errors, isDirty, isSubmitted } = formState;
  const submitForm = useFormSubmit(handleSubmit, onSubmit);
  const [name, code] = useWatch({ control, name: ['name', 'code'] });
  const validCode = errors.code ? undefined : partCodeSchema.safeParse(code).data;
  const discardWarning = describeBatchDiscard(project);
  const colorIndex = part?.colorIndex ?? getUnusedColorIndex(project);

  function updateSuggestedCode(newName: string): void {
    const usedCodes = project.parts.map((existingPart) => existingPart.code);
    const isCodeSuggested = !part && code === suggestPartCode(name, usedCodes);
    if (isCodeSuggested) {
      setValue('code', suggestPartCode(newName, usedCodes), { shouldValidate: isSubmitted });
    }
  }

  return (
    <FormSheet
      title={part ? 'Rename part' : 'New part'}
      submitLabel={part ? 'Save' : 'Add part'}
      isDirty={isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Proof, Offer, Unboxing…"
        characterLimit={MAX_PART_NAME_LENGTH}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={updateSuggestedCode}
        onSubmitEditing={submitForm}
      />
      {part && isCodeFixed ? (
        <FixedCode part={part} />
      ) : (
        <View className="gap-2">
          <FormTextField
            control={control}
            name="code"
            label="Code"
            placeholder="One or two letters"
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            submitBehavior="submit"
            trailing={validCode !== undefined && <PartBadge part={{ code: validCode, colorIndex }} />}
            onSubmitEditing={submitForm}
          />
          {!errors.code && <AppText variant="caption">{describeCode(validCode)}</AppText>}
        </View>
      )}
      {!part && discardWarning !== undefined && <Hint tone="warning" message={discardWarning} />}
    </FormSheet>
  );
}

function describeCode(code: string | undefined): string {
  const examples = code === undefined ? '.' : `: ${code}1, ${code}2…`;
  return `Marks its takes in file names${examples}`;
}

function FixedCode({ part }: { part: Part }): ReactElement {
  return (
    <View
      accessible
      className="min-h-row flex-row items-center gap-3 rounded-control bg-raised px-3.5 py-2.5"
    >
      <PartBadge part={part} />
      <AppText variant="caption" className="flex-1">
        The code stays {part.code}, because your file names use it.
      </AppText>
      <Lock size={16} color={colors.secondary} />
    </View>
  );
}
