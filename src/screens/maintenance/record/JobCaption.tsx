import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import type { Formatter } from '../../../domain/common/formatter';
import type { DistanceUnit } from '../../../domain/common/units';
import type { JobPreview } from '../../../domain/maintenance/jobPreview';
import type { ColorName } from '../../../theme/palettes';

/** A caption in which `value`, if any, is highlighted. */
export interface CaptionParts {
  prefix: string;
  value?: string;
  suffix?: string;
}

export function joinCaptionParts({ prefix, value = '', suffix = '' }: CaptionParts): string {
  return prefix + value + suffix;
}

/** Returns `Next at 54,900 km or 8 Jan 2028`, with `leadingWords` in place of `Next`. */
export function describePreview(
  preview: JobPreview,
  unit: DistanceUnit,
  { formatDate, formatDistance }: Formatter,
  leadingWords = 'Next',
): CaptionParts {
  if (preview === 'needsReading') return { prefix: 'Enter the odometer to see when it’s next due' };
  if (preview.isDone) return { prefix: 'Doesn’t repeat' };
  const dateText = preview.dueDate === null ? '' : formatDate(preview.dueDate);
  if (preview.dueOdometer === null) return { prefix: `${leadingWords} on `, value: dateText };
  return {
    prefix: `${leadingWords} at `,
    value: formatDistance(preview.dueOdometer, unit),
    suffix: dateText && ` or ${dateText}`,
  };
}

export function JobCaption({
  prefix,
  value,
  suffix,
  color = 'success',
}: CaptionParts & { color?: ColorName }): ReactNode {
  return (
    <AppText variant="caption">
      {prefix}
      <AppText variant="captionStrong" color={color}>
        {value}
      </AppText>
      {suffix}
    </AppText>
  );
}
