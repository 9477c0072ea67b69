// A picture that opens full screen, where it can be enlarged and moved.

import { useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles } from '@/theme';
import { IconButton } from './Button';
import { Inline } from './Layout';
import { ModalLayer } from './ModalLayer';
import { Photo } from './Photo';
import { Touchable } from './Touchable';

interface Picture {
  url: string;
  label: string;
}

const MOST_ZOOM = 4;

function Lightbox({ url, label, onClose }: Picture & { onClose: () => void }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const [zoom, setZoom] = useState(1);
  return (
    <ModalLayer label={label} onClose={onClose}>
      <View style={styles.lightbox}>
        <ScrollView maximumZoomScale={MOST_ZOOM}>
          <ScrollView horizontal tabIndex={0}>
            <Photo
              url={url}
              label={label}
              size="full"
              contentFit="contain"
              style={{ width: width * zoom, height: height * zoom }}
            />
          </ScrollView>
        </ScrollView>
        <Inline style={[styles.controls, { top: top + space.md }]}>
          <IconButton
            label="Zoom out"
            repeats
            icon="remove"
            disabled={zoom === 1}
            onPress={() => setZoom(zoom - 1)}
          />
          <IconButton
            label="Zoom in"
            repeats
            icon="add"
            disabled={zoom === MOST_ZOOM}
            onPress={() => setZoom(zoom + 1)}
          />
          <IconButton label="Close" icon="close" onPress={onClose} />
        </Inline>
      </View>
    </ModalLayer>
  );
}

/** As wide as its parent and in its own proportions, or a square thumbnail with `side`. */
export function ZoomablePhoto({
  side,
  style,
  ...picture
}: Picture & { side?: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(3 / 2);
  return (
    <>
      <Touchable
        aria-label={`Enlarge: ${picture.label}`}
        onPress={() => setOpen(true)}
        style={[
          styles.frame,
          side ? { width: side, height: side } : { width: '100%', aspectRatio },
          style,
        ]}
      >
        <Photo
          {...picture}
          size={side ? 'thumb' : 'full'}
          contentFit={side ? 'cover' : 'contain'}
          onLoad={({ source }) => setAspectRatio(Math.max(source.width / source.height, 3 / 4))}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {open && <Lightbox {...picture} onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.tones.neutral.tint,
  },
  lightbox: { flex: 1, backgroundColor: colors.lightbox },
  controls: { position: 'absolute', right: space.lg },
}));
