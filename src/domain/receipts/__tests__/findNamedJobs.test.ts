import { layOutReceipt } from '../../../../testing/layOutReceipt';
import { findNamedJobs } from '../findNamedJobs';

describe('findNamedJobs', () => {
  it.each([
    ['Oil and filter', 'Engine oil 5W-30 / Oil filter'],
    ['Oil and filter', 'Full synthetic oil change  79.99'],
    ['Oil and filter', 'Motoröl 5W-30\nÖlfilter'],
    ['Oil change', 'Oil & filter'],
    ['Tire rotation', 'Rotate tyres'],
    ['Brake fluid', 'Check and replace brake fluid'],
    ['Cabin air filter', 'Pollen filter'],
    ['Engine air filter', 'AIR FILTER'],
    ['Spark plugs', 'Spark plug  4  9.50'],
    ['Inspection', 'MOT test'],
    ['Coolant and timing belt', 'Cambelt kit\nAntifreeze'],
    ['Haldex service', 'Haldex fluid'],
    ['Annual service', 'Annual service  189.00'],
    ['Wiper blades', 'Service advisor: Sam\nFront wipers'],
  ])('finds %j in %j', (title, text) => {
    expect(findNamedJobs(layOutReceipt(text), [title])).toEqual([title]);
  });

  it.each([
    ['Brake fluid', 'Brake pads'],
    ['Brake fluid', 'Brake pads\nWasher fluid'],
    ['Brake fluid', 'Brake fluid  checked'],
    ['Brake fluid', 'Brake fluid change  declined'],
    ['Brake fluid', 'Oil change\nRecommended work\nBrake fluid'],
    ['Oil and filter', 'Gearbox oil\nAir filter'],
    ['Oil and filter', 'Oil top-up'],
    ['Oil and filter', 'Next oil change at 70,000 km'],
    ['Engine air filter', 'Cabin air filter'],
    ['Tire rotation', 'Fit 2 tires'],
    ['New tires', 'Rotate tires'],
    ['Inspection', 'Brake inspection'],
    ['Inspection', 'Multi-point inspection'],
    ['Annual service', 'Northside Service Center'],
    ['?', 'Oil change'],
  ])('does not find %j in %j', (title, text) => {
    expect(findNamedJobs(layOutReceipt(text), [title])).toEqual([]);
  });

  it('keeps the order of the titles', () => {
    const lines = layOutReceipt('Rotate tyres\nOil change');

    expect(findNamedJobs(lines, ['Oil and filter', 'Insurance', 'Tire rotation'])).toEqual([
      'Oil and filter',
      'Tire rotation',
    ]);
  });
});
