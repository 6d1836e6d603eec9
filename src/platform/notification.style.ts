import { brandColors } from '../shared/theme/colors';

/** The name of an Android drawable resource. */
export const NOTIFICATION_ICON = 'ic_notification';
export const NOTIFICATION_COLOR = brandColors.blue;
