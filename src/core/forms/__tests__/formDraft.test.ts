import { buildField, buildForm, buildStep } from '../../../../test/factories/forms';
import { hasUnsavedChanges, rebaseDraft } from '../formDraft';
import { createUnchangedDraft } from '../formList';
import { BLANK_CONTENT } from '../initialContent';

const baseForm = buildForm('project', { layerIds: ['roads', 'parcels'] });

function buildDraft(changes = {}) {
  const draft = createUnchangedDraft(baseForm);
  return { ...draft, content: { ...draft.content, ...changes } };
}

function buildNextVersion(changes) {
  return { ...baseForm, version: 2, ...changes };
}

describe('hasUnsavedChanges', () => {
  it.each([
    ['an unedited form', buildDraft(), false],
    ['a renamed form', buildDraft({ name: 'Mine' }), true],
    ['an unedited blank form', { ...buildDraft(BLANK_CONTENT), baseForm: null }, false],
    ['an unedited copy', { ...buildDraft(), baseForm: null }, true],
  ])('classifies %s', (_description, draft, expected) => {
    expect(hasUnsavedChanges(draft)).toBe(expected);
  });
});

describe('rebaseDraft', () => {
  it.each([
    ['name', { name: 'Theirs' }],
    ['steps', { steps: [buildStep([buildField()])] }],
  ])('returns null when another save changed the %s', (_description, changes) => {
    expect(rebaseDraft(buildDraft({ name: 'Mine' }), buildNextVersion(changes))).toBeNull();
  });

  it('merges the layer links that each side added and removed', () => {
    const draft = buildDraft({ layerIds: ['roads', 'water'] });

    const rebasedDraft = rebaseDraft(draft, buildNextVersion({ layerIds: ['parcels', 'fire'] }));

    expect(rebasedDraft.content.layerIds).toEqual(['fire', 'water']);
  });

  it('does not republish a form that another save unpublished', () => {
    const rebasedDraft = rebaseDraft(
      buildDraft({ name: 'Mine' }),
      buildNextVersion({ published: false }),
    );

    expect(rebasedDraft.content).toMatchObject({ name: 'Mine', published: false });
  });
});
