import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { useFormSubmit } from '@/components/useFormSubmit';
import { formatCount } from '@/features/common/formatting';

import { createBatchSizeSchema } from './batchSizeSchema';

const SUGGESTED_SIZES = [30, 50, 100];

interface BatchSizeSheetProps {
  maxBatchSize: number;
  onSubmit: (batchSize: number) => void;
  onClose: () => void;
}

export function BatchSizeSheet({ maxBatchSize, onSubmit, onClose }: BatchSizeSheetProps): ReactElement {
  const batchSizeSchema = createBatchSizeSchema(maxBatchSize);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(z.object({ batchSize: batchSizeSchema })),
    defaultValues: { batchSize: '' },
    mode: 'onChange',
  });
  const submitForm = useFormSubmit(handleSubmit, ({ batchSize }) => onSubmit(batchSize));
  const validSize = batchSizeSchema.safeParse(useWatch({ control, name: 'batchSize' })).data;
  const suggestedSizes = [...SUGGESTED_SIZES.filter((size) => size < maxBatchSize), maxBatchSize];

  return (
    <FormSheet
      title="Batch size"
      submitLabel={validSize === undefined ? 'Generate' : `Generate ${formatCount(validSize, 'video')}`}
      isDirty={formState.isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="batchSize"
        label="Number of videos"
        placeholder={`Up to ${maxBatchSize}`}
        inputMode="numeric"
        autoFocus
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      <View className="flex-row flex-wrap gap-2">
        {suggestedSizes.map((size) => (
          <Button
            key={size}
            label={size === maxBatchSize ? `Max ${size}` : String(size)}
            variant="secondary"
            size="small"
            onPress={() => setValue('batchSize', String(size), { shouldValidate: true })}
            className="grow"
          />
        ))}
      </View>
    </FormSheet>
  );
}
