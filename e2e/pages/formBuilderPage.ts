import type { AppPage } from './appPage';

interface FieldDescription {
  /** As the field type picker names it, such as "Single choice". */
  type: string;
  label: string;
  options?: string[];
  isRequired?: boolean;
}

const DEFAULT_FIELDS: FieldDescription[] = [
  {
    type: 'Single choice',
    label: 'Damage level',
    options: ['Minor', 'Major', 'Destroyed'],
    isRequired: true,
  },
  { type: 'Text', label: 'Notes' },
];

/** Projects & forms, the form builder and the field editor. */
export class FormBuilderPage {
  constructor(private readonly app: AppPage) {}

  async openFormList(): Promise<void> {
    await this.app.openTab('Admin');
    await this.app.pressButton(/^Projects & forms/);
  }

  openForm(name: string): Promise<void> {
    return this.app.pressButton(new RegExp(`^${name},`));
  }

  async startBlankForm(): Promise<void> {
    await this.app.pressButton('New form');
    await this.app.pressButton(/^Blank form/);
  }

  /** Opens the field editor on a new field of step 2, which is the form's first step. */
  async startField(type: string): Promise<void> {
    await this.app.pressButton('Add field to step 2');
    await this.app.pressButton(new RegExp(`^${type},`));
  }

  async pasteOptions(text: string): Promise<void> {
    await this.app.pressButton('Paste a list');
    await this.app.fillField('Your list', text);
    await this.app.pressButton(/^Add \d+ options?$/);
  }

  async addField({ type, label, options, isRequired }: FieldDescription): Promise<void> {
    await this.startField(type);
    await this.app.fillField('Label', label);
    if (options) {
      await this.app.fillField('Option 1', options.join('\n'));
    }
    if (isRequired) {
      await this.app.page.getByRole('switch', { name: 'Required' }).click();
    }
    await this.app.pressButton('Done');
  }

  /** Starts on any tab, publishes a form with the one step "Damage", and ends on the Admin tab. */
  async buildAndPublishForm(name: string, fields = DEFAULT_FIELDS): Promise<void> {
    await this.openFormList();
    await this.startBlankForm();
    await this.app.fillField('Form name', name);
    await this.app.fillField('Title of step 2', 'Damage');
    for (const field of fields) {
      await this.addField(field);
    }
    await this.app.pressButton('Publish');
    await this.app.getButton(new RegExp(`^${name}, Published`)).waitFor();
    await this.app.pressButton('Go back');
  }
}
