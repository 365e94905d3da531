import { useWatch, type Control, type FieldValues, type Path } from 'react-hook-form';

/** Returns the hint that marks the field `name` for as long as it holds the scanned value. */
export function useScanHint<Fields extends FieldValues, Output>(
  control: Control<Fields, unknown, Output>,
  scannedFields: NoInfer<Partial<Fields>>,
  name: Path<Fields>,
): string | undefined {
  return useWatch({ control, name }) === scannedFields[name] ? 'From the receipt' : undefined;
}
