import { EMPTY_DRAFT_CONTENT } from '../../../core/surveys/survey';
import { DraftEditor } from '../draftEditor';

function createEditor() {
  const storage = { saveContent: jest.fn(), saveStepIndex: jest.fn() };
  return { storage, editor: new DraftEditor(EMPTY_DRAFT_CONTENT, storage) };
}

it('coalesces the changes made during a write into one more write', async () => {
  const { editor, storage } = createEditor();
  storage.saveContent.mockImplementationOnce(() => {
    editor.setSiteLabel('14');
    editor.setSiteLabel('14 R');
  });

  editor.setSiteLabel('1');
  await editor.saveChanges();

  expect(storage.saveContent.mock.calls.map(([content]) => content.siteLabel)).toEqual([
    '1',
    '14 R',
  ]);
});

it('rejects saveChanges while the storage fails', async () => {
  const { editor, storage } = createEditor();
  storage.saveContent.mockRejectedValue(new Error('database or disk is full'));

  editor.setAnswer('notes', 'Roof gone');

  await expect(editor.saveChanges()).rejects.toThrow('disk is full');
});

it('includes a failed edit in the write for a later step change', async () => {
  const { editor, storage } = createEditor();
  storage.saveContent.mockRejectedValue(new Error('database or disk is full'));
  editor.setAnswer('notes', 'Roof gone');
  await editor.attemptSave();
  storage.saveContent.mockReset();

  editor.setStepIndex(2);
  await editor.saveChanges();

  expect(storage.saveContent).toHaveBeenCalledWith(
    expect.objectContaining({ answers: { notes: 'Roof gone' }, stepIndex: 2 }),
  );
});
