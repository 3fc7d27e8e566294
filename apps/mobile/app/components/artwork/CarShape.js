import { Circle, Ellipse, G, Path } from 'react-native-svg';

// The spokes are one dashed stroke, which keeps the node count low in long lists.
const Wheel = ({ x }) => (
  <G transform={`translate(${x} 86)`}>
    <Circle r="22.5" fill="#2A2A2A" />
    <Circle r="14.5" fill="#4A4A4A" stroke="#E8E8E8" strokeWidth="2" />
    <Circle r="8" fill="none" stroke="#E8E8E8" strokeWidth="12" strokeDasharray="5 5.05" />
    <Circle r="3.2" fill="#757575" stroke="#E8E8E8" strokeWidth="2.8" />
  </G>
);

/** A side view of a car, 320 × 116 units, to be placed inside an Svg. */
const CarShape = ({ color }) => (
  <G>
    <Ellipse cx="160" cy="108.5" rx="150" ry="4.5" fill="#000" opacity=".1" />
    <Path d="M44.2 94A27 27 0 1 1 95.8 94H222.2A27 27 0 1 1 273.8 94L268 97H50Z" fill="#1A1A1A" />
    <Path
      d="M22 94C15 93 11 89 10 83L9 73C9 65 14 60 25 56.5C44 50.5 66 47 92 45C110 31 129 20 155 17.5C178 15.3 204 16 221 20.5C238 25 254 34 269 39.5C281 41.5 294 42 304 42C307 42 307.5 45 306 49L306.5 58C311 62 312 69 311 77C310 85 306 89 298 90.5L273.8 94A27 27 0 1 0 222.2 94H95.8A27 27 0 1 0 44.2 94Z"
      fill={color}
      stroke="#000"
      strokeOpacity=".2"
      strokeWidth=".8"
    />
    <Path
      d="M25 57.5C46 51 68 48 92 46L104 50L250 44L269 41L303 44L301 49C220 50 120 53 52 58Z"
      fill="#fff"
      opacity=".2"
    />
    <Path
      d="M97 85C140 85 190 82 222.5 77L221 86L222.2 94H95.8ZM10 84H43L44.2 94H22C15 93 11 89 10 84ZM274 78L311 74C311 85 306 89 298 90.5L273.8 94Z"
      fill="#000"
      opacity=".14"
    />
    <Path
      d="M104 47.5C120 34 135 25 156 23C178 21 201 21.5 217 25.5C229 28.5 241 34 250 39.5C247 42.5 241 43.5 232 43.8Z"
      fill="#2B333D"
      stroke="#DADDE1"
      strokeWidth="1.2"
      strokeLinejoin="round"
    />
    <Path
      d="M150 24.5L164 23L146 45.7L131 46.1ZM200 23.4L207 24.2L192 44.3L184 44.5Z"
      fill="#fff"
      opacity=".14"
    />
    <Path d="M174 22.5H180L177 44.8H170ZM221 27.5L224 28.5L227 43.3H224Z" fill="#1A1A1A" />
    <Path d="M92 45C108 32.5 122 24 139 20.5C124 27 111 36 99 45.5Z" fill="#2B333D" />
    <Path
      d="M104 49C101 60 101 76 104 88H208C213 72 224 60 231 45M173 46C171 60 171 75 172 88"
      fill="none"
      stroke="#000"
      strokeOpacity=".25"
      strokeWidth=".8"
    />
    <Path
      d="M154 56H164M208 54H218"
      stroke="#000"
      strokeOpacity=".32"
      strokeWidth="2.6"
      strokeLinecap="round"
    />
    <Path
      d="M113 46C113 41 118 39 124 39.5C127 40 127 46 124 47L116 49Z"
      fill={color}
      stroke="#000"
      strokeOpacity=".3"
      strokeWidth=".8"
    />
    <Path
      d="M12 66C18 61 32 58.5 46 57.5C41 64 27 68 11 69.5Z"
      fill="#F4F8FC"
      stroke="#2B333D"
      strokeWidth=".9"
      strokeLinejoin="round"
    />
    <Path d="M9.3 76H24L29 85H10.5Z" fill="#2A2A2A" />
    <Path
      d="M279 50L306 49.5L306.4 57C296 57.5 285 55 279 50Z"
      fill="#D93049"
      stroke="#58121C"
      strokeWidth=".7"
    />
    <Wheel x={70} />
    <Wheel x={248} />
  </G>
);

export default CarShape;
