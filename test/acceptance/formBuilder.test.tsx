import { act, screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../pages/controls';
import { openForm, openFormList, startField, startForm } from '../pages/formBuilderPage';
import { launchApp } from '../support/launchApp';
import { launchFormList, launchWithLayer } from '../support/launchFormList';

async function launchWithEditedForm() {
  const context = await launchFormList();
  await openForm();
  await fillField('Form name', 'Mine');
  return context;
}

async function launchWithConflict() {
  const context = await launchWithEditedForm();
  context.fakeServer.publishForm({ ...context.form, name: 'Theirs' });
  await pressButton('Publish');
  await screen.findByText('Another admin changed this form');
  return context;
}

async function publishForm() {
  await pressButton('Publish');
  await screen.findByText(/is published/);
}

function listServerForms({ fakeServer }) {
  return [...fakeServer.state.formVersions.values()].map((versions) => versions.at(-1));
}

describe('building a form', () => {
  it('publishes a blank form with a pasted list of options', async () => {
    const context = await launchFormList();
    await startForm(/Blank form/);
    await fillField('Form name', 'Shed check');
    await fillField('Title of step 2', 'Roof');
    await startField('Single choice', 'Material');
    await pressButton('Paste a list');
    await fillField('Your list', '1. Metal\r\n2. Tile\r\n');
    await pressButton('Add 2 options');
    await pressControl('switch', 'Required');
    await pressButton('Done');

    await publishForm();

    const expectedField = { label: 'Material', options: ['Metal', 'Tile'], required: true };
    expect(listServerForms(context)[1]).toMatchObject({
      name: 'Shed check',
      steps: [{ title: 'Roof', fields: [expectedField] }],
    });
  });

  it.each([
    ['template', /Rapid damage assessment/, 'Rapid damage assessment', 'Access'],
    ['copy', /Copy Test assessment/, 'Test assessment (copy)', 'Damage'],
  ])('publishes a %s as a new form', async (_description, source, name, title) => {
    const context = await launchFormList();
    await startForm(source);

    await publishForm();

    expect(listServerForms(context)).toMatchObject([context.form, { name, steps: [{ title }] }]);
  });

  it('publishes reordered fields with their ids', async () => {
    const context = await launchFormList();
    await openForm();
    await pressButton('Menu for step 2');
    await pressButton(/Reorder fields/);
    await pressButton('Move Notes down');
    await pressButton('Keep this order');

    await publishForm();

    expect(listServerForms(context)[0].steps[0].fields).toMatchObject([
      { id: 'photos' },
      { id: 'notes' },
    ]);
  });

  it('publishes reordered steps', async () => {
    const context = await launchWithEditedForm();
    await pressButton('Menu for step 2');
    await pressButton(/Duplicate step/);

    await pressButton('Menu for step 2');
    await pressButton(/Reorder steps/);
    await pressButton('Move Damage down');
    await pressButton('Keep this order');
    await publishForm();

    expect(listServerForms(context)[0].steps).toMatchObject([
      { title: 'Damage (copy)' },
      { title: 'Damage' },
    ]);
  });

  it('deletes a step after a confirmation', async () => {
    const context = await launchWithEditedForm();
    await pressButton('Menu for step 2');
    await pressButton(/Duplicate step/);

    await pressButton('Menu for step 2');
    await pressButton(/Delete step/);
    await pressButton('Delete');
    await publishForm();

    expect(listServerForms(context)[0].steps).toMatchObject([{ title: 'Damage (copy)' }]);
  });

  it('deletes a field after a confirmation', async () => {
    await launchWithEditedForm();
    await pressButton('Menu for field Notes');

    await pressButton(/Delete field/);
    await pressButton('Delete');

    expect(screen.queryByRole('button', { name: /^Notes,/ })).toBeNull();
  });

  it('expands a long list that was pasted into an option row', async () => {
    await launchWithEditedForm();
    await startField('Single choice', 'Zone');
    const lines = Array.from({ length: 21 }, (_, index) => `Zone ${index + 1}`);
    await fillField('Option 1', lines.join('\n'));

    await pressButton('Show all 21 options');

    expect(screen.getByLabelText('Option 21')).toHaveDisplayValue('Zone 21');
  });

  it('links a layer', async () => {
    const { layer, ...context } = await launchWithLayer();
    await openForm();
    await pressControl('switch', layer.name);

    await publishForm();

    expect(listServerForms(context)[0].layerIds).toEqual([layer.id]);
  });

  it('shows only the rules of the field type', async () => {
    await launchWithEditedForm();

    await startField('Photo', 'Shed');

    expect(screen.getByLabelText('Most photos')).toBeVisible();
    expect(screen.queryByLabelText(/^(Maximum|Option 1)$/)).toBeNull();
  });

  it('marks the field that makes a form invalid', async () => {
    await launchWithEditedForm();
    await startField('Single choice', 'Material');
    await pressButton('Go back');

    await pressButton('Publish');

    expect(screen.getByRole('button', { name: /^Material,/ })).toHaveTextContent(
      /Add at least one option/,
    );
  });

  it('previews unsaved edits with the numbering of the wizard', async () => {
    await launchFormList();
    await openForm();
    await fillField('Title of step 2', 'Roof');

    await pressButton('Preview');

    expect(await screen.findByText('Step 1 of 3')).toBeVisible();
  });

  it('reports that an unchanged form has no new version', async () => {
    await launchFormList();
    await openForm();

    await pressButton('Publish');

    expect(await screen.findByText(/no new version/)).toBeOnTheScreen();
  });

  it('unpublishes a form from its menu', async () => {
    await launchFormList();
    await pressButton('Menu for form Test assessment');

    await pressButton(/Unpublish/);

    expect(await screen.findByText('Unpublished')).toBeVisible();
  });
});

describe('unsaved edits', () => {
  it('are published after a failed attempt offline', async () => {
    const context = await launchWithEditedForm();
    await act(async () => context.phone.network.setStatus('disconnected'));
    await pressButton('Publish');
    await screen.findByText(/No connection/);
    await act(async () => context.phone.network.setStatus('online'));

    await publishForm();

    expect(listServerForms(context)).toMatchObject([{ name: 'Mine', version: 2 }]);
  });

  it('survive a restart inside the field editor', async () => {
    const { phone } = await launchWithEditedForm();
    await startField('Number', 'Depth');
    await fillField('Minimum', '-');

    await launchApp(phone);
    await openFormList();
    await pressButton(/Unsaved changes/);
    await pressButton(/^Depth,/);

    expect(await screen.findByLabelText('Minimum')).toHaveDisplayValue('-');
  });

  it.each([
    [/Finish later/, 'Mine'],
    [/Discard changes/, 'Test assessment'],
  ])('follow the answer %s on leaving', async (answer, expectedName) => {
    await launchWithEditedForm();
    await pressButton('Close');

    await pressButton(answer);

    await openForm();
    expect(await screen.findByLabelText('Form name')).toHaveDisplayValue(expectedName);
  });
});

describe('a conflicting save', () => {
  it('can be kept as a separate form', async () => {
    const context = await launchWithConflict();

    await pressButton(/Keep both/);

    await screen.findByText(/Saved as unpublished/);
    expect(listServerForms(context)).toMatchObject([
      { name: 'Theirs', published: true },
      { name: 'Mine (my version)', published: false },
    ]);
  });

  it('can be replaced by the other version', async () => {
    await launchWithConflict();

    await pressButton(/Use their version/);
    await pressButton('Discard changes');

    expect(screen.getByLabelText('Form name')).toHaveDisplayValue('Theirs');
  });
});
