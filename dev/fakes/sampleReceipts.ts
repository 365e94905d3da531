import type { CalendarDate } from '../../src/domain/common/calendarDate';

type SampleReceiptName = 'fuel' | 'fuelWithShopItems' | 'charging' | 'parking' | 'workshop' | 'blurred';

/** Returns texts for `FakeTextRecognizer.setText` of invented receipts that were issued on `date`. */
export function createSampleReceipts(date: CalendarDate): Record<SampleReceiptName, string> {
  const fuelRows = `RIVERSIDE FUEL STATION\n${date} 08:12\nPUMP 4 UNLEADED 95\n38.52 L x 1.680 /L 64.71`;
  return {
    fuel: `${fuelRows}\nTOTAL 64.71\nCARD 64.71`,
    fuelWithShopItems: `${fuelRows}\nCOFFEE 3.20\nSANDWICH 4.90\nTOTAL 72.81\nCARD 72.81`,
    charging: `VOLTWAY CHARGING\n${date} 18:40\nENERGY 42.30 kWh x 0.490 /kWh 20.73\nTOTAL 20.73`,
    parking: `CENTRAL PARKING\n${date} 17:05\nPARKING FEE 7.50\nTOTAL 7.50`,
    workshop: `NORTHSIDE GARAGE\nINVOICE DATE ${date}\nEngine oil 5W-30 58.00\nOil filter 14.00\nTire rotation 32.00\nLabor 60.00\nTOTAL 164.00`,
    blurred: 'RIV R DE\nTH NK Y U',
  };
}
