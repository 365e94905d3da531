import { buildRecord, buildReminder, buildVehicle, TODAY, US_REGION } from '../../../../testing/builders';
import { createFormatter } from '../../common/formatter';
import { getInvoiceFields } from '../invoiceFields';
import { alignWithStoredJobs, EMPTY_TYPED_JOB, setReminderSelected } from '../jobSelection';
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

it('keeps the titles and the order of stored jobs', () => {
  const storedJobs = [
    { title: 'Wax', reminderId: null },
    { title: 'Oil 5W-30', reminderId: 'oil' },
  ];

  expect(alignWithStoredJobs([{ title: OIL.title, reminderId: 'oil' }, storedJobs[0]], storedJobs)).toEqual(
    storedJobs,
  );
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
