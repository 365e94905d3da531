import { buildRecord, buildReminder, buildVehicle, TODAY, US_REGION } from '../../../../testing/builders';
import { createFormatter } from '../../common/formatter';
import { getInvoiceFields } from '../invoiceFields';
import { EMPTY_TYPED_JOB, setReminderSelected, sortByStoredOrder } from '../jobSelection';
import { createRecordSchema, toRecordFields } from '../serviceRecordForm';

const OIL = buildReminder({ id: 'oil' });
const TAX = buildReminder({ id: 'tax', title: 'Road tax', expenseCategory: 'tax' });
const reminders = [OIL, TAX];
const formatter = createFormatter(US_REGION, TODAY);

function buildFields(record = { jobs: [] }) {
  return toRecordFields(
    buildRecord(record),
    { vehicle: buildVehicle(), reminders, attachments: [] },
    formatter,
  );
}

function parseFields(changes) {
  return createRecordSchema(US_REGION, { reminders, storedVisit: null }).safeParse({
    ...buildFields(),
    ...changes,
  });
}

function buildTypedJobs(title, overrides = {}) {
  return [{ ...EMPTY_TYPED_JOB, title, ...overrides }];
}

describe('a typed job', () => {
  it.each(['oil and filter', ' OIL  AND FILTER ', 'Oil & filter'])(
    'selects the reminder as "%s"',
    (title) => {
      expect(parseFields({ typedJobs: buildTypedJobs(title) }).data.jobs).toMatchObject([
        { title: 'Oil and filter', reminderId: 'oil' },
      ]);
    },
  );

  it('counts once together with its selected reminder', () => {
    expect(
      parseFields({ reminderIds: ['oil'], typedJobs: buildTypedJobs(OIL.title) }).data.jobs,
    ).toHaveLength(1);
  });

  it('stays without a reminder after that is deselected', () => {
    const selection = setReminderSelected(
      { reminderIds: [], typedJobs: buildTypedJobs(OIL.title) },
      OIL,
      false,
    );

    expect(parseFields(selection).data.jobs).toMatchObject([{ reminderId: null }]);
  });

  it('selects nothing when it was stored without a reminder', () => {
    expect(parseFields(buildFields({ title: OIL.title })).data.jobs).toMatchObject([{ reminderId: null }]);
  });

  it('is ignored while blank', () => {
    expect(parseFields({ cost: '10', typedJobs: buildTypedJobs('  ') }).data.jobs).toEqual([]);
  });

  it('needs an interval for "Remind me next time"', () => {
    const { error } = parseFields({ typedJobs: buildTypedJobs('Wax', { createsReminder: true }) });

    expect(error.issues).toMatchObject([{ path: ['typedJobs', 0, 'repeatMonths'] }]);
  });

  it('creates no second reminder of the same title', () => {
    const typedJobs = buildTypedJobs(OIL.title, { createsReminder: true, repeatMonths: '6' });

    expect(parseFields({ typedJobs }).data.jobs).toMatchObject([{ reminderId: 'oil', repeat: null }]);
  });
});

it('rejects a record with neither a job nor a cost', () => {
  expect(parseFields({}).error.issues).toMatchObject([{ path: ['cost'] }]);
});

it('leaves the category open when a renewal is added to a stored visit', () => {
  const fields = buildFields({ cost: { amountHundredths: 100, currency: 'EUR' } });

  expect(parseFields({ ...fields, reminderIds: ['tax'] }).data.category).toBeNull();
});

it('keeps the category of a stored renewal that has no cost and no reminder', () => {
  expect(parseFields(buildFields({ title: 'Policy', category: 'insurance' })).data.category).toBe(
    'insurance',
  );
});

it('rejects an ambiguous cost in the selected three-decimal currency', () => {
  expect(parseFields({ cost: '5,250', currency: 'KWD' }).error.issues).toMatchObject([
    { path: ['cost'], message: expect.stringContaining('Type 5,25,') },
  ]);
});

describe('stored jobs', () => {
  const LINKED_JOB = { title: 'Oil 5W-30', reminderId: 'oil' };
  const UNLINKED_JOB = { title: 'oil & filter', reminderId: null };

  it('keep their titles', () => {
    const jobs = [LINKED_JOB, UNLINKED_JOB];

    expect(parseFields(buildFields({ jobs })).data.jobs).toMatchObject(jobs);
  });

  it('keep their titles when their reminder is selected', () => {
    const fields = buildFields({ jobs: [UNLINKED_JOB] });

    expect(parseFields({ ...fields, reminderIds: ['oil'] }).data.jobs).toMatchObject([
      { title: 'oil & filter', reminderId: 'oil' },
    ]);
  });

  it('keep their order', () => {
    const storedJobs = [UNLINKED_JOB, LINKED_JOB];

    expect(sortByStoredOrder([LINKED_JOB, UNLINKED_JOB], storedJobs)).toEqual(storedJobs);
  });

  it('cannot be renamed to a blank title', () => {
    const { error } = parseFields({ reminderIds: ['oil'], linkedJobs: [{ ...LINKED_JOB, title: ' ' }] });

    expect(error.issues).toMatchObject([{ path: ['linkedJobs', 0, 'title'] }]);
  });
});

describe('a scanned invoice', () => {
  function fillFields(changes, state = {}) {
    const initialFields = buildFields();
    const formState = {
      fields: { ...initialFields, ...changes },
      initialFields,
      scannedFields: {},
      isStored: false,
      ...state,
    };
    return getInvoiceFields({ total: 164, currency: 'CHF', date: '2027-01-05' }, formState, formatter);
  }

  it('fills its currency with the total', () => {
    expect(fillFields({})).toMatchObject({ cost: '164.00', currency: 'CHF' });
  });

  it('fills no total when the owner chose another currency', () => {
    expect(fillFields({ currency: 'GBP' })).toEqual({ date: '2027-01-05' });
  });

  it('replaces the total of an earlier scan', () => {
    expect(fillFields({ cost: '16.00' }, { scannedFields: { cost: '16.00' } })).toMatchObject({
      cost: '164.00',
    });
  });

  it('keeps the date of a stored record', () => {
    expect(fillFields({}, { isStored: true })).not.toHaveProperty('date');
  });
});
