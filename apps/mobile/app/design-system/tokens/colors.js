export const COLORS = {
  canvas: '#F9F9F9',
  paper: '#FFFFFF',
  tonal: '#F3F3F3',
  line: '#E8E8E8',
  controlEdge: '#757575',
  ink: '#3B3B3B',
  muted: '#616161',
  link: '#C2185B',
  brand: '#E01A66',
  selected: '#C44832',
  accent: '#E85A40',
  warning: '#8A650D',
  success: '#0A7F58',
  danger: '#AE263A',
  highlight: '#F7DF9A',
  viewer: '#2A2A2A',
};

export const GRADIENTS = {
  primary: [COLORS.brand, COLORS.selected],
  artwork: ['#FD2B7B', '#FF7158'],
};

/** A tinted surface, and the name of the COLORS entry that is readable on it. */
export const TONES = {
  neutral: { tint: COLORS.tonal, color: 'muted' },
  info: { tint: '#FFF0F5', color: 'link' },
  warning: { tint: '#FFF8E6', color: 'warning' },
  success: { tint: '#E6F7EF', color: 'success' },
  danger: { tint: '#FDE8EA', color: 'danger' },
};

export const DOCUMENT_COLORS = {
  license: { stroke: '#8FA8D3', wash: '#E6ECF5' },
  registration: { stroke: '#7CC2A2', wash: '#E6F7EF' },
  identity: { stroke: '#DDB792', wash: '#FBF1E8' },
};

export const VEHICLE_PAINTS = {
  white: { body: '#FFFFFF', wash: '#EDEDED' },
  black: { body: '#2A2A2A', wash: '#E8E8E8' },
  silver: { body: '#B8C0CC', wash: '#EEF1F5' },
  grey: { body: '#8A8F98', wash: '#EDEEF0' },
  graphite: { body: '#5C626B', wash: '#E9EBEE' },
  blue: { body: '#2F5FA8', wash: '#E6ECF5' },
  navy: { body: '#1F3460', wash: '#E4E8F1' },
  red: { body: '#C22D3D', wash: '#F8E6E8' },
  maroon: { body: '#7A1F33', wash: '#F3E5E8' },
  beige: { body: '#DCCBAA', wash: '#F6F1E7' },
  gold: { body: '#C8A24E', wash: '#F8F1E0' },
  brown: { body: '#74503A', wash: '#F1EAE4' },
  green: { body: '#2F7354', wash: '#E5F1EB' },
  orange: { body: '#E5772B', wash: '#FCEDE1' },
  yellow: { body: '#F0C330', wash: '#FCF5DC' },
};
