export type ColorScheme = 'light' | 'dark';

const ACTIVE_TRIP_COLORS = {
  activeTrip: '#123A66',
  activeTripSurface: '#2A4E76',
  activeTripAccent: '#F59556',
  onActiveTrip: '#FFFFFF',
  onActiveTripMuted: '#BFD3E8',
};

const LIGHT_COLORS = {
  background: '#F7F3EA',
  surface: '#FFFEFA',
  surfaceMuted: '#EFE9DC',
  surfaceSelected: '#FFFEFA',
  border: '#DFD7C6',
  scrim: '#14171A80',
  text: '#1D2229',
  textMuted: '#5C636B',
  primary: '#14589E',
  primaryMuted: '#E1ECF7',
  onPrimary: '#FFFFFF',
  highSpeed: '#BF4A0A',
  localTrain: '#86AEDB',
  danger: '#B8322A',
  dangerMuted: '#FAE6E1',
  success: '#25753F',
  successMuted: '#E0F0E2',
  mapSea: '#D9E6EC',
  mapLand: '#F1E8CF',
  mapCoast: '#CDBE96',
  ...ACTIVE_TRIP_COLORS,
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#17191C',
  surface: '#222529',
  surfaceMuted: '#2C3035',
  surfaceSelected: '#454B53',
  border: '#393E44',
  scrim: '#000000A6',
  text: '#EEEDEA',
  textMuted: '#A7ADB4',
  primary: '#7DB4EC',
  primaryMuted: '#1E3349',
  onPrimary: '#14171A',
  highSpeed: '#F59556',
  localTrain: '#4A739F',
  danger: '#F58A80',
  dangerMuted: '#40231F',
  success: '#72C78D',
  successMuted: '#1D3526',
  mapSea: '#1B2936',
  mapLand: '#363A3C',
  mapCoast: '#565B5C',
  ...ACTIVE_TRIP_COLORS,
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };
