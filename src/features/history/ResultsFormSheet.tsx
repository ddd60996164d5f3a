import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { useFormSubmit } from '@/components/useFormSubmit';
import { countInputSchema } from '@/domain/countInput';
import type { ExportRecord } from '@/domain/model';
import { formatInteger } from '@/features/common/formatting';
import type { ExportResults } from '@/workflows/history';

const formSchema = z.object({ viewCount: countInputSchema, saleCount: countInputSchema });

/** The numeric keypads have no K or M. */
const COUNT_FIELD_PROPS = {
  keyboardType: 'numbers-and-punctuation',
  autoCorrect: false,
  selectTextOnFocus: true,
  submitBehavior: 'submit',
} as const;

interface ResultsFormSheetProps {
  code: string;
  record: ExportRecord;
  onSave: (results: ExportResults) => void;
  onClose: () => void;
}

function formatInitialText(count: number | null): string {
  return count === null ? '' : formatInteger(count);
}

export function ResultsFormSheet({ code, record, onSave, onClose }: ResultsFormSheetProps): ReactElement {
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      viewCount: formatInitialText(record.viewCount),
      saleCount: formatInitialText(record.saleCount),
    },
  });

  const submitForm = useFormSubmit(handleSubmit, ({ viewCount, saleCount }) => {
    onSave({ viewCount, saleCount, isPosted: record.isPosted || viewCount !== null || saleCount !== null });
    onClose();
  });

  return (
    <FormSheet
      title={`How did ${code} do?`}
      submitLabel="Save results"
      isDirty={formState.isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        {...COUNT_FIELD_PROPS}
        control={control}
        name="viewCount"
        label="Views"
        placeholder="Like 12,400 or 12.4K"
        autoFocus
        returnKeyType="next"
        onSubmitEditing={() => setFocus('saleCount')}
      />
      <FormTextField
        {...COUNT_FIELD_PROPS}
        control={control}
        name="saleCount"
        label="Sales"
        placeholder="Number of orders"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
