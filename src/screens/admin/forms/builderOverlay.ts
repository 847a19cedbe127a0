import type { FieldContent } from '../../../core/forms/formContent';

export interface StepOverlay {
  kind: 'stepMenu' | 'deleteStep' | 'reorderFields' | 'addField';
  stepId: string;
}

export interface FieldOverlay {
  kind: 'fieldMenu' | 'moveField' | 'deleteField';
  stepId: string;
  field: FieldContent;
}

/** The sheet or dialog that is open over the list of steps. */
export type BuilderOverlay = { kind: 'reorderSteps' } | StepOverlay | FieldOverlay;

export type OverlaySetter = (overlay: BuilderOverlay | null) => void;
