import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillField,
  launchApp,
  pressButton,
  pressButtonTwice,
  pressControl,
  restartApp,
  runInApp,
} from '../../../../testing/appDriver';
import { seedChecklist } from '../../../../testing/seedChecklist';
import { createTestServices, readTable, seedVehicle, type TestServices } from '../../../../testing/seeds';
import { listChecklistItems } from '../../../db/checklist/checklistRepository';
import { SUGGESTED_LABELS } from '../../../domain/checklist/checklist';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function openChecklist() {
  await launchApp(services);
  await pressButton('Settings');
  await pressButton('Checklist');
}

async function checkItems(...labels: string[]) {
  for (const label of labels) await pressControl('checkbox', label);
}

async function readTemplateLabels() {
  return (await services.database.read(listChecklistItems)).map(({ label }) => label);
}

describe('a run', () => {
  beforeEach(async () => {
    await seedChecklist(services);
    await openChecklist();
  });

  it('is saved as incomplete with 2 of 3 items checked', async () => {
    await checkItems('Tires', 'Mirrors');

    await pressButton('Finish');

    expect(screen.getByText('Saved as incomplete: 2 of 3 checked')).toBeOnTheScreen();
    expect(await readTable(services, 'checklistRuns')).toMatchObject([{ isComplete: 0 }]);
    expect(await readTable(services, 'checklistRunItems')).toMatchObject([
      { label: 'Tires', isChecked: 1 },
      { label: 'Lights', isChecked: 0 },
      { label: 'Mirrors', isChecked: 1 },
    ]);
  });

  it('is saved as complete with every item checked', async () => {
    await checkItems('Tires', 'Lights', 'Mirrors');

    await pressButton('Finish');

    expect(await readTable(services, 'checklistRuns')).toMatchObject([{ isComplete: 1 }]);
  });

  it('excludes an unchecked item from its progress', async () => {
    await checkItems('Tires', 'Lights', 'Tires');

    expect(screen.getByText('1 of 3 checked')).toBeOnTheScreen();
  });

  it('is finished once after a double tap', async () => {
    await pressButtonTwice('Finish');

    expect(await readTable(services, 'checklistRuns')).toHaveLength(1);
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('keeps its progress when saving fails', async () => {
    await checkItems('Tires');
    services.sqlFaults.failWrites();

    await pressButton('Finish');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Tires' })).toBeChecked();
  });

  it('resumes after the screen was left', async () => {
    await checkItems('Tires');

    await pressButton('Back');
    await pressButton('Checklist');

    expect(screen.getByRole('checkbox', { name: 'Tires' })).toBeChecked();
  });

  it('is unchanged by later edits of the template', async () => {
    await checkItems('Tires');
    await pressButton('Finish');
    await pressButton('Checklist');
    await pressButton('Edit checklist');

    await pressButton('Delete Lights');
    await pressButton('Delete item');
    await pressButton('Rename Tires');
    await fillField('What to check', 'Wheels');
    await pressButton('Save item');

    await pressButton('Back');
    await pressControl('radio', 'Past runs');
    await pressButton(/Incomplete, 1 of 3/);
    expect(screen.getByRole('checkbox', { name: 'Tires' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Lights' })).not.toBeChecked();
  });
});

describe('the widget', () => {
  beforeEach(async () => {
    await seedVehicle(services);
    await seedChecklist(services);
    await launchApp(services);
    await pressButton('Checklist, Not run yet');
    await checkItems('Tires', 'Lights');
    await pressButton('Finish');
  });

  it('shows the last run', () => {
    expect(screen.getByRole('button', { name: 'Checklist, Today · 2 of 3' })).toBeOnTheScreen();
  });

  it('ignores the runs of another vehicle', async () => {
    await seedVehicle(services, { nickname: 'Van' });

    await restartApp(services);

    expect(screen.getByRole('button', { name: 'Checklist, Not run yet' })).toBeOnTheScreen();
  });
});

describe('an empty template', () => {
  beforeEach(openChecklist);

  it('is filled from the suggested list', async () => {
    await pressButton('Use suggested list');

    expect(await readTemplateLabels()).toEqual(SUGGESTED_LABELS);
  });

  it('gains a suggestion once after a double tap', async () => {
    await pressButton('Add items');

    await pressButtonTwice('Add No warning lights');

    expect(await readTemplateLabels()).toEqual(['No warning lights']);
  });
});

describe('the editor', () => {
  beforeEach(async () => {
    await seedChecklist(services);
    await openChecklist();
    await pressButton('Edit checklist');
  });

  async function submitLabel(buttonName: string, label: string) {
    await pressButton(buttonName);
    await fillField('What to check', label);
    await pressButton('Save item');
  }

  it('appends a trimmed label of 80 characters', async () => {
    await submitLabel('Add item', ` ${'x'.repeat(80)} `);

    expect(await readTemplateLabels()).toEqual(['Tires', 'Lights', 'Mirrors', 'x'.repeat(80)]);
  });

  it.each([
    ['Enter what to check.', '  '],
    ['Use at most 80 characters.', 'x'.repeat(81)],
  ])('rejects a label with "%s"', async (expectedMessage, label) => {
    await submitLabel('Rename Tires', label);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('renames an item at its position', async () => {
    await submitLabel('Rename Lights', 'L');

    expect(await readTemplateLabels()).toEqual(['Tires', 'L', 'Mirrors']);
  });

  it('deletes an item after a confirmation', async () => {
    await pressButton('Delete Lights');
    await pressButton('Delete item');

    expect(await readTemplateLabels()).toEqual(['Tires', 'Mirrors']);
  });

  it('reorders an item through its accessibility action', async () => {
    const handle = screen.getByRole('button', { name: 'Reorder Mirrors' });

    await runInApp(() =>
      fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'Move to top' } }),
    );

    expect(await readTemplateLabels()).toEqual(['Mirrors', 'Tires', 'Lights']);
  });
});
