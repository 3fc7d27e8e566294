import { TONES } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Column from '../base/Column/Column';
import RemoteImage from '../base/RemoteImage/RemoteImage';

const InsurerLogo = ({ insurer: { name, logoUrl }, size = 44, isCached = true }) => {
  const frameStyle = { width: size, height: size, borderRadius: size / 4 };
  const initial = (
    <Column aria-hidden isCentered style={[frameStyle, { backgroundColor: TONES.info.tint }]}>
      <AppText variant="strong" color="link" allowFontScaling={false}>
        {[...name][0]}
      </AppText>
    </Column>
  );
  if (!logoUrl) return initial;
  return (
    <RemoteImage
      isCached={isCached}
      source={{ url: logoUrl }}
      contentFit="contain"
      placeholder={initial}
      style={frameStyle}
    />
  );
};

export default InsurerLogo;
