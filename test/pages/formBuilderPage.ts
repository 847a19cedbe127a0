import { fillField, openTab, pressButton } from './controls';

export async function openFormList(): Promise<void> {
  await openTab('Admin');
  await pressButton(/Projects & forms/);
}

export function openForm(name = 'Test assessment'): Promise<void> {
  return pressButton(new RegExp(`^${name},`));
}

/** `source` matches a row of the New form sheet. */
export async function startForm(source: RegExp): Promise<void> {
  await pressButton('New form');
  await pressButton(source);
}

/** Opens the field editor on a new field of step 2, which is the form's first step. */
export async function startField(type: string, label: string): Promise<void> {
  await pressButton('Add field to step 2');
  await pressButton(new RegExp(`^${type},`));
  await fillField('Label', label);
}

export async function fillExtent(edges: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(edges)) {
    await fillField(label, text);
  }
}
