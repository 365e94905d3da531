import { Fragment, useCallback, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { Columns } from '../../../components/Columns';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { listAttachments } from '../../../db/attachments/attachmentRepository';
import type { SqlReader } from '../../../db/database';
import { findVehicle } from '../../../db/vehicles/vehicleRepository';
import { FUEL_TYPES } from '../../../domain/fuel/fuelType';
import type { ScreenProps } from '../../../navigation/routes';
import { useIsNarrowLayout } from '../../../theme/useScaledWidth';
import { AttachmentsField } from '../../attachments/AttachmentsField';
import { PickerStatus } from '../../attachments/PickerStatus';
import { SourceSheet } from '../../attachments/SourceSheet';
import { useAttachmentPicker } from '../../attachments/useAttachmentPicker';
import { useAttachments } from '../../attachments/useAttachments';
import { useAttachmentSource } from '../../attachments/useAttachmentSource';
import { FormLoader } from '../../common/FormLoader';
import { FormScreen } from '../../common/FormScreen';
import { useCurrencyOptions } from '../../common/useCurrencyOptions';
import { useFuelLabels } from '../../fuel/useFuelLabels';
import { VinFields } from '../../vin/VinFields';
import { VehicleHero } from '../VehicleHero';
import { BodyTypeField } from './BodyTypeField';
import { ColorField } from './ColorField';
import { OdometerField } from './OdometerField';
import { useVehicleForm, type VehicleForm, type VehicleFormRows } from './useVehicleForm';

// In a shorter window, the keyboard would scroll the drawing out of view as the form opens.
const MIN_HEIGHT_FOR_AUTO_FOCUS = 800;

async function loadFormRows(sql: SqlReader, vehicleId: string | undefined): Promise<VehicleFormRows | null> {
  if (!vehicleId) return { vehicle: null, attachments: [] };
  const vehicle = await findVehicle(sql, vehicleId);
  return vehicle && { vehicle, attachments: await listAttachments(sql, { vehicleId }) };
}

function PicturePreview({ control }: Pick<VehicleForm, 'control'>): ReactNode {
  const [bodyType, color, [attachment]] = useWatch({ control, name: ['bodyType', 'color', 'attachments'] });
  const photo = useAttachmentSource(attachment);
  return <VehicleHero vehicle={{ bodyType, color }} photo={photo} maxDrawingWidth={270} hasFixedHeight />;
}

function LoadedVehicleForm({
  rows,
  navigation,
  route,
}: ScreenProps<'VehicleForm'> & { rows: VehicleFormRows }): ReactNode {
  const { vehicle } = rows;
  const { form, submitVehicle } = useVehicleForm(rows);
  const { control } = form;
  const currencyOptions = useCurrencyOptions();
  const { formatFuelType } = useFuelLabels();
  const photoEditor = useAttachments(form);
  const photoPicker = useAttachmentPicker(photoEditor, 'replacePhoto');
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const isTall = useWindowDimensions().height >= MIN_HEIGHT_FOR_AUTO_FOCUS;
  const hasPhoto = photoEditor.attachments.length > 0;
  // Half of a narrow window does not fit a six-digit reading beside its unit.
  const NameRow = useIsNarrowLayout() ? Fragment : Columns;

  return (
    <FormScreen
      title={vehicle ? 'Edit vehicle' : 'Add vehicle'}
      form={form}
      submitLabel="Save vehicle"
      onSubmit={submitVehicle}
      headerAction={
        !hasPhoto && (
          <IconButton
            icon="camera"
            accessibilityLabel="Add photo"
            onPress={() => setIsSourceSheetOpen(true)}
          />
        )
      }
    >
      <PicturePreview control={control} />
      {hasPhoto ? (
        <AttachmentsField editor={photoEditor} label="Photo" isSinglePhoto />
      ) : (
        <PickerStatus picker={photoPicker} />
      )}
      {isSourceSheetOpen && (
        <SourceSheet title="Add photo" picker={photoPicker} onClose={() => setIsSourceSheetOpen(false)} />
      )}
      <BodyTypeField control={control} />
      <ColorField control={control} />
      <NameRow>
        <TextField
          control={control}
          name="nickname"
          label="Nickname"
          placeholder="Daily, Work van…"
          autoCapitalize="words"
          autoFocus={!vehicle && isTall}
        />
        <OdometerField control={control} />
      </NameRow>
      <VinFields
        vehicleId={vehicle?.id ?? null}
        form={form}
        decode={route.params?.decode ?? null}
        onDecode={(decode) => navigation.setParams({ decode })}
      />
      <Columns>
        <TextField
          control={control}
          name="make"
          label="Make"
          placeholder="Optional"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="model"
          label="Model"
          placeholder="Optional"
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Columns>
      <Columns>
        <TextField control={control} name="year" label="Year" placeholder="Optional" inputMode="numeric" />
        <SelectField
          control={control}
          name="fuelType"
          label="Fuel type"
          options={FUEL_TYPES.map((value) => ({ value, label: formatFuelType(value) }))}
        />
      </Columns>
      <Columns>
        <TextField
          control={control}
          name="plate"
          label="Plate"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <SelectField control={control} name="currency" label="Currency" options={currencyOptions} />
      </Columns>
    </FormScreen>
  );
}

export function VehicleFormScreen(props: ScreenProps<'VehicleForm'>): ReactNode {
  const vehicleId = props.route.params?.vehicleId;
  const loadData = useCallback((sql: SqlReader) => loadFormRows(sql, vehicleId), [vehicleId]);
  return (
    <FormLoader loadData={loadData}>{(rows) => <LoadedVehicleForm {...props} rows={rows} />}</FormLoader>
  );
}
