import { useFormatter } from '../../hooks/useFormatter';

/** Returns a function that formats `1 row` or `1,200 rows`. */
export function useCountFormatter(): (count: number, singularNoun: string) => string {
  const { formatNumber } = useFormatter();
  return (count, singularNoun) => `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}
