export const QUICK_REPLY_ICONS = {
  lights_on: 'car-light-high',
  blocking: 'car-multiple',
  flat_tyre: 'car-tire-alert',
  window_open: 'car-door',
  alarm: 'alarm-light-outline',
  moving_now: 'run-fast',
  thanks: 'thumb-up-outline',
};
