import { Image } from 'expo-image';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState, LoadingState } from '../States.tsx';
import { useToaster } from '../Toast.tsx';
import { usePhotoSource, type LoadPhoto } from './usePhotoSource.ts';

const ZOOM = 2.5;

/** A tap zooms, because a gloved hand that holds the phone cannot pinch. */
function Zoomable({ uri }: Readonly<{ uri: string }>): ReactElement {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [zoomed, setZoomed] = useState(false);
  const scale = zoomed ? ZOOM : 1;
  const size = { width: frame.width * scale, height: frame.height * scale };
  const middle = { x: (size.width - frame.width) / 2, y: (size.height - frame.height) / 2 };
  const across = useRef<ComponentRef<typeof ScrollView>>(null);
  const down = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ScrollView
        ref={down}
        onContentSizeChange={() => down.current?.scrollTo({ y: middle.y, animated: false })}
        style={StyleSheet.absoluteFill}
      >
        <ScrollView
          ref={across}
          horizontal
          onContentSizeChange={() => across.current?.scrollTo({ x: middle.x, animated: false })}
        >
          <Pressable
            role="button"
            aria-label={zoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() => setZoomed(!zoomed)}
          >
            <Image
              source={uri}
              accessibilityLabel="Evidence photo"
              contentFit="contain"
              cachePolicy="memory"
              allowDownscaling={false}
              style={size}
            />
          </Pressable>
        </ScrollView>
      </ScrollView>
    </View>
  );
}

type Props = Readonly<{ id: string; loadPhoto: LoadPhoto }>;

export function Picture({ id, loadPhoto }: Props): ReactElement {
  const { describeFailure } = useToaster();
  const [attempt, setAttempt] = useState(0);
  const source = usePhotoSource(id, loadPhoto, attempt);
  switch (source.state) {
    case 'loading':
      return <LoadingState label="Loading the photo" />;
    case 'ready':
      return <Zoomable uri={source.uri} />;
    case 'missing':
      return (
        <EmptyState
          icon="image-broken-variant"
          tone="danger"
          title="This photo’s file is missing"
          message="It is no longer on this device and was never sent. Remove it, and take it again if you can."
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon="cloud-download-outline"
          title="This photo is not on this device yet"
          message={describeFailure(source.error)}
          action={{ label: 'Try again', onPress: () => setAttempt(attempt + 1) }}
        />
      );
  }
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
