export const SCREEN_TITLE = 'Heart rate sensor';

export const WAKING_ADVICE =
  'Put the sensor on to wake it, and disconnect it from any watch or other app.';
