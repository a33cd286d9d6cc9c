/** A quick reply travels as its code, and each reader's app supplies the words. */
export const ALERT_CODES = ['lights_on', 'blocking', 'flat_tyre', 'window_open', 'alarm'];
export const ANSWER_CODES = ['moving_now', 'thanks'];
export const QUICK_CODES = [...ALERT_CODES, ...ANSWER_CODES];
