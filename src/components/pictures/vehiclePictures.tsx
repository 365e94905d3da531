import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { VehicleDrawing } from '../VehicleDrawing';
import { MiniCard, PICTURE_SIZE, pictureStyles, TitleLine } from './pictureParts';

export function NoVehiclePicture(): ReactNode {
  return <VehicleDrawing bodyType="suv" color="amber" width={PICTURE_SIZE.width} />;
}

export function VinPicture(): ReactNode {
  return (
    <>
      <VehicleDrawing bodyType="sedan" color="silver" width={PICTURE_SIZE.width} />
      <MiniCard layout={styles.vinLabel}>
        <Icon name="barcode" size={20} />
        <AppText variant="label" allowFontScaling={false}>
          VIN
        </AppText>
        <TitleLine width={22} color="accent" />
        <TitleLine width={38} color="info" />
        <TitleLine width={50} color="success" />
      </MiniCard>
    </>
  );
}

const styles = StyleSheet.create({
  vinLabel: { ...pictureStyles.row, alignSelf: 'center' },
});
