import { FakeDevice } from '../../../../dev/fakes/FakeDevice';
import { TODAY } from '../../../../testing/builders';
import { createFormatter } from '../../common/formatter';
import { describeExpiry, suggestRenewalDate, summarizeExpiries } from '../documentExpiry';

const formatter = createFormatter(new FakeDevice().region, TODAY);

it.each([
  [null, 'No expiry', null],
  ['2026-03-14', 'Expired Mar 2026', 'overdue'],
  ['2027-01-06', 'Expired Jan 6', 'overdue'],
  ['2027-01-07', 'Expired yesterday', 'overdue'],
  ['2027-01-08', 'Expires today', 'dueSoon'],
  ['2027-01-09', 'Expires tomorrow', 'dueSoon'],
  ['2027-01-22', 'Expires in 14 days', 'dueSoon'],
  ['2027-01-23', 'Valid to Jan 23', 'upcoming'],
  ['2028-09-18', 'Valid to Sep 2028', 'upcoming'],
])('describes the expiry date %s as "%s"', (expiryDate, label, state) => {
  expect(describeExpiry(expiryDate, TODAY, formatter)).toEqual({ label, state });
});

it.each([
  [['2027-01-20', '2026-12-01', '2025-01-01', null], '2 expired'],
  [['2028-01-01', '2027-01-20'], '1 expires soon'],
  [['2027-01-08', '2027-01-20'], '2 expire soon'],
  [['2034-03-12', null, '2028-09-18'], 'Valid to Sep 2028'],
  [[null], 'No expiry'],
])('summarizes the expiry dates %j as "%s"', (expiryDates, expectedSummary) => {
  expect(summarizeExpiries(expiryDates, TODAY, formatter)).toBe(expectedSummary);
});

it.each([
  ['an early renewal', '2027-01-20', '2028-01-20'],
  ['a late renewal', '2026-12-31', '2027-12-31'],
  ['a renewal that is years late', '2024-02-29', '2027-02-28'],
])('suggests the next anniversary for %s', (_description, expiryDate, expectedDate) => {
  expect(suggestRenewalDate(expiryDate, TODAY)).toBe(expectedDate);
});
