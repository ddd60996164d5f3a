import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Hint } from '@/components/Hint';
import { MAX_PART_COUNT } from '@/domain/limits';
import type { Project } from '@/domain/model';
import { canAddPart, type PartFields } from '@/domain/parts';

import { PartFormSheet } from './PartFormSheet';
import { usePartActions } from './usePartActions';

export function AddPartButton({ project }: { project: Project }): ReactElement {
  const { addPart } = usePartActions(project);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const isAtLimit = !canAddPart(project);

  function submitFields(fields: PartFields): void {
    setIsFormOpen(false);
    addPart(fields);
  }

  return (
    <>
      <Button
        label="Add part"
        icon={Plus}
        variant="secondary"
        size="small"
        isDisabled={isAtLimit}
        onPress={() => setIsFormOpen(true)}
        className="bg-surface"
      />
      {isAtLimit && (
        <Hint message={`A project holds up to ${MAX_PART_COUNT} parts.`} className="justify-center" />
      )}
      {isFormOpen && (
        <PartFormSheet project={project} onSubmit={submitFields} onClose={() => setIsFormOpen(false)} />
      )}
    </>
  );
}
