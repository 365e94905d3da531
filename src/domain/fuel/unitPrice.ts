import type { CalendarDate } from '../common/calendarDate';
import { getCurrencyFractionDigits, type CurrencyCode } from '../common/money';
import type { EnergyType } from './energyType';
import { listFuels, type Fill } from './fill';

/** The prices of one fuel, in major units of a currency for one liter, kWh or kg. */
export interface PriceHistory {
  energyType: EnergyType;
  /** Weighted by quantity. */
  averagePrice: number;
  prices: { date: CalendarDate; price: number }[];
}

/** A price per unit or per distance has one more decimal than an amount. */
export function getPriceFractionDigits(currency: CurrencyCode): number {
  return getCurrencyFractionDigits(currency) + 1;
}

/** Uses the fills that have a quantity and were paid in `currency`. `fills` are in date order. */
export function listPriceHistories(fills: Fill[], currency: CurrencyCode): PriceHistory[] {
  const paidFills = fills.filter(
    (fill) => fill.currency === currency && fill.amountHundredths && fill.quantity,
  );
  return listFuels(paidFills).map((energyType) => {
    const purchases = paidFills
      .filter((fill) => fill.energyType === energyType)
      .map((fill) => ({
        date: fill.date,
        amount: Number(fill.amountHundredths) / 100,
        quantity: Number(fill.quantity),
      }));
    const totalAmount = purchases.reduce((sum, { amount }) => sum + amount, 0);
    const totalQuantity = purchases.reduce((sum, { quantity }) => sum + quantity, 0);
    return {
      energyType,
      averagePrice: totalAmount / totalQuantity,
      prices: purchases.map(({ date, amount, quantity }) => ({ date, price: amount / quantity })),
    };
  });
}
