import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { COLORS, GRADIENTS } from '../../design-system/tokens';
import CarShape from './CarShape';

const RAINDROP_PATH = 'M0-8C3-3 5 0 5 3A5 5 0 0 1-5 3C-5 0-3-3 0-8Z';
const RAINDROPS = [
  { transform: 'translate(52 82) scale(1.1)', fill: '#FFB09A' },
  { transform: 'translate(92 42) scale(0.8)', fill: '#FFB8D4' },
  { transform: 'translate(22 132) scale(0.8)', fill: '#FFB8D4' },
  { transform: 'translate(142 22) scale(1)', fill: '#FFB09A' },
  { transform: 'translate(258 26) scale(0.8)', fill: '#FFB09A' },
  { transform: 'translate(306 50) scale(1.1)', fill: '#FF85B4' },
  { transform: 'translate(346 92) scale(0.8)', fill: '#FFB8D4' },
  { transform: 'translate(370 138) scale(1)', fill: '#FFB09A' },
];

const PalmTree = ({ transform }) => (
  <G transform={transform} fill="#FFD0C4">
    <Path d="M-3 0C-1-20-1-40-2-60H2C4-40 4-20 3 0Z" />
    <Path d="M0-59C-8-70-20-70-28-60C-18-64-9-63 0-59C-12-62-22-54-23-43C-17-52-9-57 0-59C9-57 17-52 23-43C22-54 12-62 0-59C9-63 18-64 28-60C20-70 8-70 0-59C4-68 9-74 17-77C6-79 0-71 0-59C0-71-6-79-17-77C-9-74-4-68 0-59Z" />
  </G>
);

const WelcomeArtwork = () => (
  <Svg aria-hidden width="100%" height="100%" viewBox="0 0 390 370">
    <Defs>
      <LinearGradient id="canopy" gradientUnits="userSpaceOnUse" x1="350" y1="60" x2="40" y2="170">
        <Stop offset="0" stopColor={GRADIENTS.artwork[0]} />
        <Stop offset="1" stopColor={GRADIENTS.artwork[1]} />
      </LinearGradient>
    </Defs>
    <Path d="M16 330V190a179 179 0 0 1 358 0V330Z" fill="#FFF0F5" />
    <Path
      d="M70 330V236h24v-16h22v34h14V206l14-14 14 14v60h16v-28h40v20h16v-52h28v34h14v-16h26v30h22v76Z"
      fill="#FFE0EC"
    />
    <PalmTree transform="translate(40 330)" />
    <PalmTree transform="translate(354 330) scale(0.86)" />
    {RAINDROPS.map((raindrop) => (
      <Path key={raindrop.transform} d={RAINDROP_PATH} {...raindrop} />
    ))}
    <Path d="M195 40V270" stroke="#3B3B3B" strokeWidth="5" strokeLinecap="round" />
    <Path
      d="M36 184C44 108 110 54 195 54S346 108 354 184C340 168 316 164 298 176C282 158 250 156 232 172C214 154 176 154 158 172C140 156 108 158 92 176C74 164 50 168 36 184Z"
      fill="url(#canopy)"
    />
    <Path
      d="M195 54C138 66 100 112 92 176C108 158 140 156 158 172C160 120 172 78 195 54C218 78 230 120 232 172C250 156 282 158 298 176C290 112 252 66 195 54Z"
      fill="#fff"
      opacity=".2"
    />
    <Path d="M8 330H382" stroke="#FFD0C4" strokeWidth="2" strokeLinecap="round" />
    <G transform="translate(51 246) scale(.9)">
      <CarShape color={COLORS.paper} />
    </G>
  </Svg>
);

export default WelcomeArtwork;
