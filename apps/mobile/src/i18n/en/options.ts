export const options = {
  title: 'Options',
  mode: {
    TRA: 'Conventional (TRA)',
    HSR: 'High-speed (HSR)',
  },
  modeRequired: 'Keep at least one railway ticked',
  icCardOnly: 'Only TRA trains that take IC cards',
  icCardExamples: 'EasyCard, iPASS',
  extraTransferTime: 'Extra transfer time',
  standard: 'Standard',
  settings: 'Language, appearance and about',
};
