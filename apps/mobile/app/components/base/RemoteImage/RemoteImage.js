import { Image } from 'expo-image';
import { useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConnectionContext, ImageLoaderContext } from '../../contexts';

const MAX_ATTEMPT_COUNT = 2;

const ImageLoader = ({
  source,
  isCached = false,
  isZoomable = false,
  contentFit = 'cover',
  label = '',
  placeholder,
  fallback = placeholder,
  style,
}) => {
  const loadImageUri = useContext(ImageLoaderContext);
  const { isOffline } = useContext(ConnectionContext);
  const [uri, setUri] = useState(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [failureCount, setFailureCount] = useState(0);
  const { mediaId, size, page, url } = source;
  const hasFailed = failureCount >= MAX_ATTEMPT_COUNT;

  const recordFailure = () => {
    setUri(null);
    setFailureCount((count) => count + 1);
  };

  useEffect(() => {
    if (!isOffline) setFailureCount(0);
  }, [isOffline]);

  // Signed links expire, so each attempt requests a new one.
  useEffect(() => {
    if (uri || hasFailed) return;
    loadImageUri({ mediaId, size, page, url, isCached }).then(setUri, recordFailure);
  }, [loadImageUri, mediaId, size, page, url, isCached, uri, hasFailed, failureCount]);

  return (
    <View style={[styles.frame, style]}>
      {!isLoaded && (hasFailed ? fallback : placeholder)}
      {uri && (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          allowDownscaling={!isZoomable}
          cachePolicy="none"
          contentFit={contentFit}
          draggable={false}
          onLoad={() => setIsLoaded(true)}
          onError={recordFailure}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

/**
 * Shows a media file (`source: {mediaId, size, page}`) or a public image (`source: {url}`).
 * Nothing is written to the device unless `isCached` is set.
 */
const RemoteImage = (props) => <ImageLoader key={JSON.stringify(props.source)} {...props} />;

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

export default RemoteImage;
