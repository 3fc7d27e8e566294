import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { COLORS, DOCUMENT_COLORS, RADII } from '../../design-system/tokens';
import RemoteImage from '../base/RemoteImage/RemoteImage';

const DocumentSketch = ({ kind }) => {
  const { stroke, wash } = DOCUMENT_COLORS[kind];
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 60 40">
      <Rect width="60" height="40" fill={wash} />
      <Rect width="60" height="9" fill={stroke} />
      <Path
        d="M28 17H53M36 24H53M32 31H53"
        stroke={stroke}
        strokeWidth="2.4"
        strokeLinecap="round"
      />
      {kind === 'registration' ? (
        <Path
          d="M7 17H21M7 24H27M12 31H24"
          stroke={stroke}
          strokeWidth="2.4"
          strokeLinecap="round"
        />
      ) : (
        <>
          <Circle cx="14" cy="20" r="3.5" fill={stroke} />
          <Path d="M7.5 33a6.5 7 0 0 1 13 0Z" fill={stroke} />
        </>
      )}
    </Svg>
  );
};

/** Never cached, so offline it shows a sketch of the document's kind. */
const DocumentThumbnail = ({ media, width = 60 }) => (
  <RemoteImage
    source={{ mediaId: media.id, size: 'thumb' }}
    placeholder={<DocumentSketch kind={media.kind} />}
    style={[styles.thumbnail, { width }]}
  />
);

const styles = StyleSheet.create({
  thumbnail: {
    aspectRatio: 1.5,
    borderWidth: 1,
    borderColor: COLORS.line,
    borderRadius: RADII.thumbnail,
  },
});

export default DocumentThumbnail;
