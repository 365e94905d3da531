import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { IconButton } from '../../components/IconButton';
import type { Size } from '../../domain/attachments/photoSize';
import { SPACING } from '../../theme/metrics';
import { PHOTO_BACKDROP_COLOR } from '../../theme/palettes';
import { Photo, type PhotoSource } from './Photo';

// Shows a stored photo at about its full resolution on a phone.
const MAX_SCALE = 4;
const MIN_SWIPE_DISTANCE = 48;

interface ZoomablePhotoProps {
  source: PhotoSource;
  label: string;
  /** Called for a horizontal swipe while the photo is not zoomed. `offset` is 1 for leftward and -1 for rightward. */
  onSwipe: (offset: number) => void;
}

/** Fills the remaining space with a photo that zooms by pinch, double tap or button. */
export function ZoomablePhoto({ source, label, onSwipe }: ZoomablePhotoProps): ReactNode {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [viewportSize, setViewportSize] = useState<Size>({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const [isZoomed, setIsZoomed] = useState(false);

  function toggleZoom(): void {
    if (isZoomed) zoomRef.current?.reset();
    else zoomRef.current?.zoom(MAX_SCALE / 2);
    setIsZoomed(!isZoomed);
  }

  function detectSwipe({ translationX, translationY }: { translationX: number; translationY: number }): void {
    const isSwipe = Math.abs(translationX) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(translationY));
    if (isSwipe && !isZoomed) onSwipe(-Math.sign(translationX));
  }

  return (
    <View
      style={styles.viewport}
      onLayout={({ nativeEvent: { layout } }) =>
        setViewportSize({ width: layout.width, height: layout.height })
      }
    >
      <ResumableZoom
        ref={zoomRef}
        maxScale={MAX_SCALE}
        extendGestures
        panMode={isZoomed ? 'clamp' : 'friction'}
        onPanEnd={detectSwipe}
        onGestureEnd={() => setIsZoomed((zoomRef.current?.getState().scale ?? 1) > 1)}
      >
        <Photo
          source={source}
          accessible
          accessibilityLabel={label}
          contentFit="contain"
          // Zooming transforms the view, so a bitmap reduced to the view's size would be blurred.
          allowDownscaling={false}
          onLoad={({ source: { width, height } }) => setAspectRatio(width / height)}
          style={aspectRatio === null ? viewportSize : fitContainer(aspectRatio, viewportSize)}
        />
      </ResumableZoom>
      <View style={styles.zoomButton}>
        <IconButton
          icon={isZoomed ? 'search-minus' : 'search-plus'}
          accessibilityLabel={isZoomed ? 'Zoom out' : 'Zoom in'}
          onPress={toggleZoom}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: PHOTO_BACKDROP_COLOR },
  zoomButton: { position: 'absolute', top: SPACING.medium, right: SPACING.large },
});
