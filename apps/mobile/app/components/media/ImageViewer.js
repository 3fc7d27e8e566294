import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getText } from '../../content';
import { COLORS, SPACING } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Column from '../base/Column/Column';
import IconButton from '../base/IconButton/IconButton';
import RemoteImage from '../base/RemoteImage/RemoteImage';
import Row from '../base/Row/Row';
import Spinner from '../base/Spinner/Spinner';
import ZoomableView, { MAX_SCALE, MIN_SCALE } from './ZoomableView';

const ZOOM_STEP = 1;

const ImagePane = ({ source, cachedSource, label, onSwipe, onOpenFullSize }) => {
  const [scale, setScale] = useState(MIN_SCALE);
  const [quarterTurns, setQuarterTurns] = useState(0);
  const cachedImage = cachedSource && (
    <RemoteImage
      isCached
      source={cachedSource}
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <View style={[styles.pane, isLandscape && styles.landscapePane]}>
      <Column isFlexible>
        <ZoomableView
          scale={scale}
          quarterTurns={quarterTurns}
          onScaleChange={setScale}
          onSwipe={onSwipe}
        >
          <RemoteImage
            isZoomable
            source={source}
            label={label}
            contentFit="contain"
            placeholder={cachedImage ?? <Spinner color="paper" />}
            fallback={
              cachedImage ?? (
                <AppText color="paper" align="center">
                  {getText('viewer.unavailable')}
                </AppText>
              )
            }
            style={styles.image}
          />
        </ZoomableView>
      </Column>
      <Row gap="xs" style={[styles.controls, isLandscape && styles.landscapeControls]}>
        <IconButton
          variant="dark"
          icon="zoomIn"
          label={getText('viewer.zoomIn')}
          isDisabled={scale === MAX_SCALE}
          onPress={() => setScale(Math.min(scale + ZOOM_STEP, MAX_SCALE))}
        />
        <IconButton
          variant="dark"
          icon="zoomOut"
          label={getText('viewer.zoomOut')}
          isDisabled={scale === MIN_SCALE}
          onPress={() => setScale(Math.max(scale - ZOOM_STEP, MIN_SCALE))}
        />
        <IconButton
          variant="dark"
          icon="rotate"
          label={getText('viewer.rotate')}
          onPress={() => setQuarterTurns(quarterTurns + 1)}
        />
        {onOpenFullSize && (
          <IconButton
            variant="dark"
            icon="fullSize"
            label={getText('viewer.fullSize')}
            onPress={onOpenFullSize}
          />
        )}
      </Row>
    </View>
  );
};

/** One of `count` images, with zoom, rotation and paging. `cachedSource` shows until `source` loads. */
const ImageViewer = ({ index, count, onIndexChange, style, ...paneProps }) => {
  const canMoveBy = (step) => index + step >= 0 && index + step < count;
  const moveBy = (step) => canMoveBy(step) && onIndexChange(index + step);
  return (
    <View style={[styles.viewer, style]}>
      {count > 1 && (
        <Row style={styles.controls}>
          <IconButton
            variant="dark"
            icon="back"
            label={getText('viewer.previous')}
            isDisabled={!canMoveBy(-1)}
            onPress={() => moveBy(-1)}
          />
          <AppText variant="label" color="paper" aria-live="polite">
            {getText('viewer.position', { position: index + 1, total: count })}
          </AppText>
          <IconButton
            variant="dark"
            icon="forward"
            label={getText('viewer.next')}
            isDisabled={!canMoveBy(1)}
            onPress={() => moveBy(1)}
          />
        </Row>
      )}
      <ImagePane key={JSON.stringify(paneProps.source)} onSwipe={moveBy} {...paneProps} />
    </View>
  );
};

const styles = StyleSheet.create({
  viewer: { flexGrow: 1, overflow: 'hidden', backgroundColor: COLORS.viewer },
  pane: { flex: 1 },
  landscapePane: { flexDirection: 'row' },
  landscapeControls: { flexDirection: 'column', justifyContent: 'flex-end', rowGap: SPACING.xs },
  image: { flex: 1, margin: SPACING.xs },
  controls: { justifyContent: 'center', padding: SPACING.xs },
});

export default ImageViewer;
