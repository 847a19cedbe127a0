import { Mutex } from 'async-mutex';
import { omit } from 'es-toolkit/object/omit';
import { shallow } from 'zustand/vanilla/shallow';

import type { AnswerValue, Location } from '../../api/types';
import { getErrorCode } from '../../core/errors';
import type { DraftContent } from '../../core/surveys/survey';
import { createDraftStore, type DraftStore } from '../../stores/draftStore';

interface DraftStorage {
  saveContent(content: DraftContent): Promise<void>;
  /** Moving between steps is not an edit, so it leaves the edited time unchanged. */
  saveStepIndex(stepIndex: number): Promise<void>;
}

/** Holds the draft that the wizard shows, and saves every change. A save outlives the screen. */
export class DraftEditor {
  readonly store: DraftStore;

  private readonly saveMutex = new Mutex();

  /** A null `storage` saves nothing, as in a form preview. */
  constructor(
    private savedContent: DraftContent,
    private readonly storage: DraftStorage | null,
  ) {
    this.store = createDraftStore(savedContent);
  }

  getContent(): DraftContent {
    return this.store.getState().content;
  }

  hasUnsavedChanges(): boolean {
    return this.getContent() !== this.savedContent;
  }

  setSiteLabel(siteLabel: string): void {
    this.updateContent({ siteLabel });
  }

  setLocation(location: Location): void {
    this.updateContent({ location, isAccuracyConfirmed: false });
  }

  confirmAccuracy(): void {
    this.updateContent({ isAccuracyConfirmed: true });
  }

  /** A null `answer` clears the field. */
  setAnswer(fieldId: string, answer: AnswerValue | null): void {
    const { answers } = this.getContent();
    this.updateContent({
      answers: answer === null ? omit(answers, [fieldId]) : { ...answers, [fieldId]: answer },
    });
  }

  setStepIndex(stepIndex: number): void {
    this.updateContent({ stepIndex });
  }

  /** Resolves once the current content is stored. Changes made during a write share the next one. */
  saveChanges(): Promise<void> {
    return this.saveMutex.runExclusive(async () => {
      try {
        await this.writeContent();
        this.store.setState({ saveErrorCode: null });
      } catch (error) {
        this.store.setState({ saveErrorCode: getErrorCode(error) });
        throw error;
      }
    });
  }

  /** Like `saveChanges`, but reports a failure only through `store`. */
  async attemptSave(): Promise<void> {
    await Promise.allSettled([this.saveChanges()]);
  }

  private updateContent(changes: Partial<DraftContent>): void {
    this.store.setState({ content: { ...this.getContent(), ...changes } });
    void this.attemptSave();
  }

  private async writeContent(): Promise<void> {
    const content = this.getContent();
    const { stepIndex } = this.savedContent;
    if (!shallow({ ...content, stepIndex }, this.savedContent)) {
      await this.storage?.saveContent(content);
    } else if (content.stepIndex !== stepIndex) {
      await this.storage?.saveStepIndex(content.stepIndex);
    }
    this.savedContent = content;
  }
}
